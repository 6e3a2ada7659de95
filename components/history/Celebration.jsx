import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { getMilestoneTitle, MILESTONE_ICONS } from '../../utils/milestones';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Confetti } from './Confetti';

/** The milestones that a ride has just earned. `milestones` is not empty. */
export function CelebrationCard({ milestones }) {
  const styles = useStyles();
  const { haptics } = useDependencies().services;
  const isBest = milestones.some(({ kind }) => kind === 'pb');
  const title = isBest ? 'Your best yet!' : 'Milestone reached!';
  const message = milestones.map(getMilestoneTitle).join(' · ');

  useEffect(() => {
    haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility(`${title} ${message}`);
  }, [haptics, message, title]);

  return (
    <Card accessible tone="accent" style={styles.card}>
      <View style={styles.disc}>
        <Icon name={MILESTONE_ICONS[isBest ? 'pb' : milestones[0].kind]} size={26} color="accent" />
      </View>
      <View style={styles.texts}>
        <AppText variant="subtitle" color="onAccent">
          {title}
        </AppText>
        <AppText variant="callout" weight="medium" color="onAccentSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

export function CelebrationOverlay() {
  return useReducedMotion() ? null : <Confetti />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onAccent,
  },
  texts: { flex: 1 },
}));
