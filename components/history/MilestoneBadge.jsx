import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { isUpcoming, MILESTONE_ICONS } from '../../utils/milestones';
import { Icon } from '../Icon';

const SIZE = 40;
const CENTER = SIZE / 2;
const RING_WIDTH = 3;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** A filled disc for an achieved milestone, and a progress ring for an upcoming one. */
export function MilestoneBadge({ milestone }) {
  const { colors } = useTheme();
  const iconName = MILESTONE_ICONS[milestone.kind];
  if (!isUpcoming(milestone)) {
    return (
      <View style={[styles.badge, { backgroundColor: colors.accent }]}>
        <Icon name={iconName} color="onAccent" />
      </View>
    );
  }

  const ringProps = { cx: CENTER, cy: CENTER, r: RING_RADIUS, fill: 'none', strokeWidth: RING_WIDTH };
  return (
    <View style={styles.badge}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...ringProps} stroke={colors.track} />
        {milestone.progress > 0 ? (
          <Circle
            {...ringProps}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * milestone.progress) / milestone.threshold, RING_LENGTH]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        ) : null}
      </Svg>
      <Icon name={iconName} size={18} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: SIZE, height: SIZE, borderRadius: CENTER, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
