import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { usePickBike } from '../../hooks/useBookingMutations';
import { useIsOffline } from '../../hooks/useIsOffline';
import { holdsSpot } from '../../utils/classStatus';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { useErrorToast } from '../useErrorToast';
import { BikeLegend, BikeMap } from './BikeMap';

function getHint(booking) {
  if (!holdsSpot(booking)) return 'Book first, then pick your bike.';
  return booking.bikeNumber ? null : 'Tap a free bike, or get one at check-in.';
}

// Memoised, since Class Detail renders every second.
export const BikeCard = memo(function BikeCard({ bikeMap, booking, isClassUpcoming }) {
  const { haptics } = useDependencies().services;
  const isOffline = useIsOffline();
  const showErrorToast = useErrorToast();
  const { mutate, isPending, variables } = usePickBike();
  const canPick = holdsSpot(booking) && isClassUpcoming;
  const hint = isClassUpcoming ? getHint(booking) : null;

  function pickBike(bikeNumber) {
    mutate(
      { bookingId: booking.id, bikeNumber },
      { onSuccess: haptics.signalConfirmation, onError: showErrorToast },
    );
  }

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
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
