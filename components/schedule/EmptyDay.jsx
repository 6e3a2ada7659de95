import { useStudioTime } from '../../hooks/useStudioTime';
import { formatCount } from '../../utils/format';
import { formatRelativeDayKey } from '../../utils/studioTime';
import { StateView } from '../StateView';

/** A day with nothing to list. It offers to clear the filters, or else the next day among `classes`. */
export function EmptyDay({ dayKey, todayKey, hiddenCount, classes, onClearFilters, onSelectDay }) {
  const studioTime = useStudioTime();
  if (hiddenCount > 0) {
    return (
      <StateView
        icon="options"
        title="No classes match"
        message={`Your filters hide ${formatCount(hiddenCount, 'class', 'classes')} on this day.`}
        actionLabel="Clear filters"
        onAction={onClearFilters}
      />
    );
  }

  const dayEndTime = Date.parse(studioTime.getDayRange(dayKey).to);
  const nextClass = classes.find(({ startAt }) => Date.parse(startAt) >= dayEndTime);
  const nextDayKey = nextClass && studioTime.getDayKey(nextClass.startAt);
  return (
    <StateView
      icon="calendar"
      title="No classes scheduled."
      message={nextDayKey ? undefined : 'Try another day, or check back when your studio has added more.'}
      actionLabel={nextDayKey && `Next classes: ${formatRelativeDayKey(nextDayKey, todayKey)}`}
      onAction={nextDayKey && (() => onSelectDay(nextDayKey))}
    />
  );
}
