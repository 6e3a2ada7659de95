import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';

import { useLive } from '../../hooks/useLive';
import { useMember } from '../../hooks/useMember';
import { usePrivacy } from '../../hooks/usePrivacy';
import { useServerTime } from '../../hooks/useServerTime';
import { useHasStrapReading } from '../../hooks/useStrap';
import { formatNumber, formatRelativeTime } from '../../utils/format';
import { Banner } from '../Banner';
import { UnappliedPrivacyBanner } from './UnappliedPrivacyBanner';

function BannerLine(bannerProps) {
  return <Banner {...bannerProps} isSingleLine isAnnounced />;
}

function describeAge(instant, now) {
  const ageSeconds = Math.floor((now - instant) / 1000);
  return ageSeconds < 60 ? `${ageSeconds} s ago` : formatRelativeTime(instant, now);
}

function StaleFeedBanner() {
  const now = useServerTime();
  const lastSampleAt = useLive((state) => state.lastSampleAt);
  const isBikeSilent = useLive((state) => state.isConnected && state.totals?.lastT === null);
  const silenceText = isBikeSilent ? 'No bike data yet' : undefined;
  return (
    <BannerLine
      tone="warning"
      icon="sync"
      title="Reconnecting"
      detail={lastSampleAt === null ? silenceText : `Last data ${describeAge(lastSampleAt, now)}`}
    />
  );
}

function PersonalBestBanner({ pace }) {
  const personalBest = useLive((state) => state.personalBest);
  const isLoaded = useLive((state) => state.totals !== null);
  if (!isLoaded) return <BannerLine tone="neutral" icon="bicycle" title="Class is under way" />;
  if (!personalBest)
    return <BannerLine tone="neutral" icon="flag-outline" title="This ride sets your best to beat" />;

  const gapText = pace?.leadKj < 0 ? `${formatNumber(-pace.leadKj)} kJ behind` : 'Level';
  return (
    <BannerLine
      tone="neutral"
      icon="trophy-outline"
      title={`Your best: ${formatNumber(personalBest.energy)} kJ`}
      detail={pace ? gapText : undefined}
    />
  );
}

/** One line that is always present, so that the tiles under it never shift. The most urgent message wins. */
export function RideBanner() {
  const navigation = useNavigation();
  const hasZones = Boolean(useMember().zoneThresholds);
  const hasStrapHr = useHasStrapReading();
  const hasStudioHr = useLive((state) => Boolean(state.sample?.hr));
  const isFeedStale = useLive((state) => state.isFeedStale);
  const pace = useLive(useShallow((state) => state.pace));
  const { failure, updatePrivacy } = usePrivacy();

  if (isFeedStale) return <StaleFeedBanner />;
  if (failure) return <UnappliedPrivacyBanner onRetry={() => updatePrivacy(failure.changes)} />;
  if (pace?.isAhead) {
    const leadText = `+${formatNumber(pace.leadKj)} kJ`;
    return <BannerLine tone="success" icon="trophy" title="On pace for a personal best" detail={leadText} />;
  }
  if (!hasZones && (hasStrapHr || hasStudioHr)) {
    return (
      <BannerLine
        icon="heart"
        title="Add your birth year for zones"
        actionLabel="Add"
        onAction={() => navigation.navigate('EditProfile')}
      />
    );
  }
  return <PersonalBestBanner pace={pace} />;
}
