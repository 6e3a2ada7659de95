import { useMemo } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import { createStudioTime } from '../utils/studioTime';
import { useMember } from './useMember';

/** Returns `createStudioTime` for the home studio's time zone, or the phone's without a home studio. */
export function useStudioTime() {
  const { timezone: deviceTimezone, uses24HourClock } = useDependencies().services.device;
  const timezone = useMember()?.homeStudio?.timezone ?? deviceTimezone;
  return useMemo(
    () => createStudioTime({ timezone, deviceTimezone, uses24HourClock }),
    [timezone, deviceTimezone, uses24HourClock],
  );
}
