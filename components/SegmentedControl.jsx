import { View } from 'react-native';
import { LAYOUT, RADIUS, SPACING } from '../constants/theme';
import { useDependencies } from '../context/DependenciesContext';
import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const TRACK_INSET = 3;

/** `options` are `{ value, label, accessibilityLabel? }`. With `compact`, segments fit their labels. */
export function SegmentedControl({ label, options, value, onChange, compact = false, style }) {
  const styles = useStyles();
  const { haptics } = useDependencies().services;

  function selectValue(nextValue) {
    if (nextValue === value) return;
    haptics.signalSelection();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.target, !compact && styles.stretched]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant={compact ? 'footnote' : 'callout'}
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                compact
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  control: { flexDirection: 'row', paddingHorizontal: TRACK_INSET },
  // The track is shorter than the touch targets that lie over it.
  track: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.neutralTint,
  },
  target: {
    height: LAYOUT.touchTarget,
    minWidth: LAYOUT.touchTarget,
    paddingVertical: SPACING.xs + TRACK_INSET,
  },
  stretched: { flex: 1 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile - TRACK_INSET,
  },
  selected: { ...shadows.card, backgroundColor: colors.selected },
}));
