import { CelebrationCard, CelebrationOverlay } from '../../components/history/Celebration';
import { ComparisonCard } from '../../components/history/ComparisonCard';
import { ExclusionToggle } from '../../components/history/ExclusionToggle';
import { ExportButton } from '../../components/history/ExportButton';
import { FinalLeaderboard } from '../../components/history/FinalLeaderboard';
import { AchievedMilestoneRow } from '../../components/history/MilestoneRows';
import { HeartRateCard, PowerCard } from '../../components/history/RideCharts';
import { RideSummary } from '../../components/history/RideSummary';
import { ZoneCard } from '../../components/history/ZoneCard';
import { ListGroup } from '../../components/ListRow';
import { PendingContent, PendingSection } from '../../components/PendingContent';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMember } from '../../hooks/useMember';
import { useResult } from '../../hooks/useResult';
import { useServerTime } from '../../hooks/useServerTime';
import { useStudioTime } from '../../hooks/useStudioTime';
import { describeClass, hasBikeData } from '../../utils/resultText';
import { hasMeasuredCurve } from '../../utils/rideComparison';

function DetailSections({ detail, navigation }) {
  return (
    <>
      <HeartRateCard detail={detail} />
      {detail.comparison && hasMeasuredCurve(detail) ? (
        <ComparisonCard
          detail={detail}
          onOpenResult={(resultId) => navigation.push('SessionDetail', { resultId })}
        />
      ) : null}
      {detail.milestones.length > 0 ? (
        <>
          <SectionHeader title="Earned on this ride" />
          <ListGroup>
            {detail.milestones.map((milestone) => (
              <AchievedMilestoneRow key={milestone.id} milestone={milestone} />
            ))}
          </ListGroup>
        </>
      ) : null}
      <FinalLeaderboard classId={detail.classId} />
      {hasBikeData(detail) ? <ExclusionToggle result={detail} /> : null}
    </>
  );
}

export function SessionDetailScreen({ navigation, route }) {
  const { resultId, celebrate = false } = route.params;
  const { result, detailQuery } = useResult(resultId);
  const member = useMember();
  const isOffline = useIsOffline();
  const todayKey = useStudioTime().getDayKey(useServerTime(60_000));
  const detail = detailQuery.data;
  const isCelebrating = celebrate && detail?.milestones.length > 0;

  // The celebration goes above the totals, so the cached totals wait for the detail that decides on it.
  if (!result || (celebrate && detailQuery.isPending)) {
    return (
      <Screen title="Your ride" eyebrow="" isOffline={isOffline} onBack={navigation.goBack}>
        <PendingContent query={detailQuery} heights={[100, 64, 64, 280]} label="your ride" />
      </Screen>
    );
  }

  return (
    <>
      <Screen
        title={result.className}
        eyebrow={describeClass(result, todayKey)}
        isOffline={isOffline}
        actions={<ExportButton result={result} />}
        onBack={navigation.goBack}
        onRefresh={detailQuery.refetch}
      >
        {isCelebrating ? <CelebrationCard milestones={detail.milestones} /> : null}
        <RideSummary result={result} units={member.units} />
        {detail ? (
          <PowerCard detail={detail} />
        ) : (
          <PendingSection
            isError={detailQuery.isError}
            heights={[290]}
            label="the charts"
            onRetry={detailQuery.refetch}
          />
        )}
        {/* The power card's height depends on its data, so the card below waits for it. */}
        {detailQuery.isPending ? null : (
          <ZoneCard result={result} member={member} onNavigate={navigation.navigate} />
        )}
        {detail ? <DetailSections detail={detail} navigation={navigation} /> : null}
      </Screen>
      {isCelebrating ? <CelebrationOverlay /> : null}
    </>
  );
}
