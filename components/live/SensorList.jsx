import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Chip } from '../Chip';
import { ListGroup, ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { StateView } from '../StateView';

const NEAR_RSSI_DBM = -60;
const FAR_RSSI_DBM = -80;

function describeDistance(rssi) {
  if (rssi >= NEAR_RSSI_DBM) return 'Very close';
  return rssi >= FAR_RSSI_DBM ? 'Nearby' : 'Far away';
}

/** The straps that a scan has found. A tap pairs one. */
export function SensorList({ strap: { status, discoveredSensors, pairedSensor, pairingSensor, pair } }) {
  const { colors } = useTheme();
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;
  // Reopening the screen during a pairing finds the scan's list cleared.
  const sensors = discoveredSensors.length === 0 && pairingSensor ? [pairingSensor] : discoveredSensors;

  if (sensors.length === 0) {
    return (
      <StateView icon="bluetooth" title="Looking for straps" message="Keep your strap on and close by.">
        {spinner}
      </StateView>
    );
  }
  return (
    <>
      {status === 'pairingFailed' ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="That strap didn't connect"
          message="Make sure it's on your skin and not connected to another device, then tap it again."
        />
      ) : null}
      <SectionHeader title="Straps nearby" detail={status === 'scanning' ? 'Scanning…' : undefined} />
      <ListGroup>
        {sensors.map(({ deviceId, name, rssi }) => {
          const isPairing = deviceId === pairingSensor?.deviceId;
          const chipLabel = deviceId === pairedSensor?.deviceId ? 'Paired' : 'Pair';
          return (
            <ListRow
              key={deviceId}
              icon="heart-outline"
              title={name}
              subtitle={isPairing ? 'Connecting…' : describeDistance(rssi)}
              trailing={isPairing ? spinner : <Chip label={chipLabel} tone="accent" />}
              onPress={isPairing ? undefined : () => pair(deviceId)}
            />
          );
        })}
      </ListGroup>
      <AppText variant="footnote" color="textSecondary" style={styles.hint}>
        {"In a full studio, pick the name that ends with the ID printed on your strap's sensor."}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
});
