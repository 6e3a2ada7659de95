import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { listClasses } from '../api/classes';
import { useDependencies } from '../context/DependenciesContext';
import { DAYS_PER_WEEK, getPageStartKey, selectClassesInRange } from '../utils/schedule';
import { addDaysToKey, getWeekStartKey } from '../utils/studioTime';
import { classWeeksKey } from './classCache';
import { useFocusedPolling } from './useFocusedPolling';
import { useMember } from './useMember';
import { useStudioTime } from './useStudioTime';

/** Returns `[dayKey, setDayKey]`. The selection returns to today when the studio's date changes. */
export function useSelectedDay(todayKey) {
  const [dayKey, setDayKey] = useState(todayKey);
  const [previousTodayKey, setPreviousTodayKey] = useState(todayKey);
  if (todayKey !== previousTodayKey) {
    setPreviousTodayKey(todayKey);
    setDayKey(todayKey);
  }
  return [dayKey, setDayKey];
}

function useClassWeek(weekStartKey, selectedDayKey) {
  const { apiClient } = useDependencies();
  const studioId = useMember().homeStudioId;
  const studioTime = useStudioTime();
  const { enabled, refetchInterval } = useFocusedPolling();
  return useQuery({
    queryKey: [...classWeeksKey, studioId, weekStartKey],
    queryFn: () =>
      listClasses(apiClient, { studioId, ...studioTime.getDayRange(weekStartKey, DAYS_PER_WEEK) }),
    meta: { persist: true },
    enabled,
    refetchInterval: weekStartKey === getWeekStartKey(selectedDayKey) && refetchInterval,
  });
}

/**
 * Loads the two calendar weeks that cover the day strip's page. Unlike a page, a calendar week has the same
 * query key tomorrow, so its cached copy is found offline. `dayClasses` is undefined until its week has loaded.
 */
export function useSchedule(dayKey, todayKey) {
  const studioTime = useStudioTime();
  const firstWeekKey = getWeekStartKey(getPageStartKey(dayKey, todayKey));
  const firstWeek = useClassWeek(firstWeekKey, dayKey);
  const secondWeek = useClassWeek(addDaysToKey(firstWeekKey, DAYS_PER_WEEK), dayKey);
  const { data, error, isError, refetch } = getWeekStartKey(dayKey) === firstWeekKey ? firstWeek : secondWeek;

  const dayClasses = useMemo(
    () => data && selectClassesInRange(data, studioTime.getDayRange(dayKey)),
    [data, dayKey, studioTime],
  );
  const loadedClasses = useMemo(
    () => [...(firstWeek.data ?? []), ...(secondWeek.data ?? [])],
    [firstWeek.data, secondWeek.data],
  );
  return { dayClasses, loadedClasses, error, isError, refetch };
}
