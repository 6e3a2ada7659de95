import { serializeLeaderboardEntry } from './privacy.js';
import { serializeInstructor, serializeStudio } from './studio.js';

export function serializeStudioCommunity({ studio, instructors, month, riderCount, riders }, viewOptions) {
  return {
    studio: serializeStudio(studio),
    instructors: instructors.map(({ instructor, upcomingClassCount, rideCount }) => ({
      instructor: serializeInstructor(instructor),
      upcomingClassCount,
      rideCount,
    })),
    month,
    riderCount,
    entries: riders.map((rider) => serializeLeaderboardEntry(rider, viewOptions)),
  };
}
