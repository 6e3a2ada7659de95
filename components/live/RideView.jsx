import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT, SPACING } from '../../constants/theme';
import { usePrivacy } from '../../hooks/usePrivacy';
import { describePrivacy, getVisibility } from '../../utils/privacy';
import { IconButton } from '../IconButton';
import { Screen, useBottomClearance } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { LeaderboardPage } from './LeaderboardPage';
import { MetricsPage } from './MetricsPage';
import { Pager } from './Pager';
import { RideBanner } from './RideBanner';
import { RideHeader } from './RideHeader';

const PAGE_OPTIONS = [
  { value: 0, label: 'Metrics' },
  { value: 1, label: 'Leaderboard' },
];

function PrivacyButton() {
  const navigation = useNavigation();
  const { privacy } = usePrivacy();
  const isHidden = Boolean(privacy) && getVisibility(privacy).isHidden;
  return (
    <IconButton
      icon={isHidden ? 'eye-off' : 'eye-outline'}
      label={privacy ? `Privacy, ${describePrivacy(privacy)}` : 'Privacy'}
      isActive={isHidden}
      onPress={() => navigation.navigate('Privacy')}
      style={styles.privacyButton}
    />
  );
}

/** The running class. It subscribes to no sample itself: each tile and row selects what it shows. */
export function RideView({ classSession }) {
  const [pageIndex, setPageIndex] = useState(0);
  const bottomClearance = useBottomClearance();
  return (
    <Screen scroll={false} contentStyle={{ paddingBottom: bottomClearance }}>
      <View style={styles.top}>
        <RideHeader classSession={classSession} />
        <View style={styles.controls}>
          <SegmentedControl
            label="View"
            options={PAGE_OPTIONS}
            value={pageIndex}
            onChange={setPageIndex}
            style={styles.pageControl}
          />
          <PrivacyButton />
        </View>
        <RideBanner />
      </View>
      <Pager pageIndex={pageIndex} onPageChange={setPageIndex}>
        <MetricsPage />
        <LeaderboardPage />
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACING.xs, paddingHorizontal: LAYOUT.screenPadding, paddingBottom: LAYOUT.cardGap },
  controls: { flexDirection: 'row', gap: SPACING.xs },
  pageControl: { flex: 1 },
  // Aligns the button's circle, not its larger touch target, with the margin.
  privacyButton: { marginRight: -SPACING.xs },
});
