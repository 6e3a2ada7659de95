import { Children, memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '../../constants/theme';
import { useBottomClearance } from '../Screen';
import { CadenceTile } from './CadenceTile';
import { HeartRateTile } from './HeartRateTile';
import { PowerTile } from './PowerTile';
import { SecondaryTile } from './SecondaryTile';

// The header, the banner and the full-size tiles, at a font scale of 1.
const MIN_FULL_LAYOUT_HEIGHT = 650;

function useIsCompact() {
  const { height, fontScale } = useWindowDimensions();
  const availableHeight = height - useSafeAreaInsets().top - useBottomClearance();
  return availableHeight < MIN_FULL_LAYOUT_HEIGHT * Math.max(fontScale, 1);
}

function TileRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (tile) => (
        <View style={styles.cell}>{tile}</View>
      ))}
    </View>
  );
}

/** The seven tiles fill the page. It scrolls only in a window that is shorter than 640 pt. */
export const MetricsPage = memo(function MetricsPage() {
  const isCompact = useIsCompact();
  const secondaryRows = isCompact
    ? [['energy', 'calories', 'speed', 'distance']]
    : [
        ['energy', 'calories'],
        ['speed', 'distance'],
      ];
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      <PowerTile isCompact={isCompact} style={styles.powerTile} />
      <TileRow style={styles.gaugeRow}>
        <HeartRateTile isCompact={isCompact} />
        <CadenceTile isCompact={isCompact} />
      </TileRow>
      {secondaryRows.map((metricNames) => (
        <TileRow key={metricNames[0]}>
          {metricNames.map((metricName) => (
            <SecondaryTile key={metricName} metricName={metricName} isCompact={isCompact} />
          ))}
        </TileRow>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: LAYOUT.cardGap },
  row: { flexDirection: 'row', gap: LAYOUT.cardGap },
  cell: { flex: 1 },
  powerTile: { flexGrow: 4 },
  gaugeRow: { flexGrow: 1 },
});
