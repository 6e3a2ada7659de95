import { useFinalLeaderboard } from '../../hooks/useResult';
import { formatCount } from '../../utils/format';
import { PendingSection } from '../PendingContent';
import { SectionHeader } from '../SectionHeader';
import { Standings } from './Standings';

export function FinalLeaderboard({ classId }) {
  const { data: entries, isError, refetch } = useFinalLeaderboard(classId);
  if (entries?.length === 0) return null;
  return (
    <>
      <SectionHeader title="Final leaderboard" detail={entries && formatCount(entries.length, 'rider')} />
      {entries ? (
        <Standings entries={entries} />
      ) : (
        <PendingSection isError={isError} heights={[312]} label="the leaderboard" onRetry={refetch} />
      )}
    </>
  );
}
