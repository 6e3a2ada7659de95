import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { usePickBike } from '../../hooks/useBookingMutations';
import { useIsOffline } from '../../hooks/useIsOffline';
import { holdsSpot, isUpcoming } from '../../utils/classStatus';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { BikeLegend, BikeMap } from './BikeMap';
import { useErrorToast } from './useErrorToast';

function getHint(classSession, now) {
  const { booking } = classSession;
  if (!isUpcoming(classSession, now)) return null;
  if (!holdsSpot(booking)) return 'Once you have a spot, you can pick your bike here.';
  return booking.bikeNumber ? null : "Tap a free bike, or we'll give you one when you check in.";
}

export function BikeCard({ classSession, now }) {
  const { haptics } = useDependencies().services;
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const { mutate, isPending, variables } = usePickBike();
  const { bikeMap, booking } = classSession;
  const bookingId = booking?.id;
  const canPick = holdsSpot(booking) && isUpcoming(classSession, now);
  const hint = getHint(classSession, now);

  const pickBike = useCallback(
    (bikeNumber) =>
      mutate(
        { bookingId, bikeNumber },
        { onSuccess: () => haptics.signalConfirmation(), onError: showError },
      ),
    [bookingId, haptics, mutate, showError],
  );

  return (
    <Card style={styles.card}>
      <SectionHeader title={canPick ? 'Pick Bike' : 'Bikes'}>
        <BikeLegend />
      </SectionHeader>
      {hint ? (
        <AppText variant="footnote" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
      <BikeMap
        bikeMap={bikeMap}
        ownBikeNumber={holdsSpot(booking) ? booking.bikeNumber : null}
        pendingBikeNumber={isPending ? variables.bikeNumber : null}
        isEnabled={canPick && !isOffline && !isPending}
        onPick={pickBike}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
