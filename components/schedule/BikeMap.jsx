import { ActivityIndicator, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { applyOpacity, LAYOUT, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { listBikeRows } from '../../utils/bikeMap';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const BIKE_GAP = 6;
const MAX_BIKE_WIDTH = 64;
const BIKE_STATUSES = {
  own: { label: 'Yours', color: 'onAccent' },
  free: { label: 'Free', color: 'text' },
  taken: { label: 'Taken', color: 'textSecondary' },
  unavailable: { label: 'Out of service' },
};

function BikeContent({ number, status, isPending }) {
  const { colors } = useTheme();
  if (isPending) return <ActivityIndicator color={colors.text} />;
  if (status === 'unavailable') return <Icon name="close" size={16} color="muted" />;
  return (
    <AppText
      variant="callout"
      weight={status === 'taken' ? 'regular' : 'bold'}
      color={BIKE_STATUSES[status].color}
      tabular
      compact
    >
      {number}
    </AppText>
  );
}

// A room can have 500 bikes, so a bike is a plain Pressable without an animation.
function Bike({ number, status, width, isPending, isEnabled, onPick }) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={status === 'own'}
      aria-label={`Bike ${number}, ${BIKE_STATUSES[status].label.toLowerCase()}`}
      disabled={!isEnabled || status !== 'free'}
      onPress={() => onPick(number)}
      style={({ pressed }) => [styles.bike, styles[status], { width }, pressed && styles.pressed]}
    >
      <BikeContent number={number} status={status} isPending={isPending} />
    </Pressable>
  );
}

export function BikeLegend() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {['own', 'free', 'taken'].map((status) => (
        <View key={status} style={styles.legendEntry}>
          <View style={[styles.swatch, styles[status], status === 'taken' && styles.takenSwatch]} />
          <AppText variant="footnote" color="textSecondary" compact>
            {BIKE_STATUSES[status].label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** The room, for a full-width Card. A layout too wide for 44 pt bikes scrolls sideways. */
export function BikeMap({ bikeMap, ownBikeNumber, pendingBikeNumber, isEnabled, onPick }) {
  const styles = useStyles();
  const availableWidth = useWindowDimensions().width - 2 * (LAYOUT.screenPadding + LAYOUT.cardPadding);
  const rows = listBikeRows(bikeMap, ownBikeNumber);
  const fittedWidth = Math.floor((availableWidth + BIKE_GAP) / rows[0].length - BIKE_GAP);
  const isScrollable = fittedWidth < LAYOUT.touchTarget;
  const bikeWidth = Math.min(Math.max(fittedWidth, LAYOUT.touchTarget), MAX_BIKE_WIDTH);

  return (
    <>
      {isScrollable ? (
        <AppText variant="footnote" color="textSecondary">
          Swipe sideways to see the whole room.
        </AppText>
      ) : null}
      <View style={styles.instructor}>
        <AppText variant="caption" color="textSecondary" compact>
          Instructor
        </AppText>
      </View>
      <ScrollView
        horizontal
        scrollEnabled={isScrollable}
        style={styles.scroll}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="radiogroup" aria-label="Bikes" style={styles.rows}>
          {rows.map((bikes) => (
            <View key={bikes[0].number} style={styles.row}>
              {bikes.map((bike) => (
                <Bike
                  key={bike.number}
                  {...bike}
                  width={bikeWidth}
                  isPending={bike.number === pendingBikeNumber}
                  isEnabled={isEnabled}
                  onPick={onPick}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  scroll: { marginHorizontal: -LAYOUT.cardPadding },
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: LAYOUT.cardPadding },
  rows: { gap: BIKE_GAP },
  row: { flexDirection: 'row', justifyContent: 'center', gap: BIKE_GAP },
  instructor: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.tile,
  },
  bike: {
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  pressed: { opacity: 0.6 },
  own: { backgroundColor: colors.accent },
  free: { backgroundColor: isDark ? colors.selected : applyOpacity(colors.accent, 0.2) },
  taken: { backgroundColor: applyOpacity(colors.tile, 0.4) },
  unavailable: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.track },
  legend: { flexDirection: 'row', gap: 10 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  takenSwatch: { borderWidth: 1, borderColor: colors.muted },
}));
