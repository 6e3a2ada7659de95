import { deriveUuid } from '../random.js';

function defineStudio(name, city, timezone, joinCode, hasNumberedBikes) {
  return {
    id: deriveUuid(name),
    name,
    city,
    timezone,
    joinCode,
    hasNumberedBikes,
    apiKey: `dev-${joinCode.toLowerCase()}`,
  };
}

/** The studio that has the members and the simulator. */
export const MAIN_STUDIO = defineStudio('Northside Cycle', 'London', 'Europe/London', 'NORTH7', true);

export const STUDIOS = [
  MAIN_STUDIO,
  defineStudio('Vélodrome Café', 'Montréal', 'America/Toronto', 'VELO24', false),
  defineStudio('Kurbelwerk', 'München', 'Europe/Berlin', 'KURBEL', true),
  defineStudio('Harbour Spin', 'Sydney', 'Australia/Sydney', 'HARB55', false),
  defineStudio('Mile High Ride', 'Denver', 'America/Denver', 'MILE52', true),
];

export const INSTRUCTOR_NAMES = ['Maya Chen', 'Jonas Berg', 'Ade Okafor', 'Lucía Romero'];

export function getInstructorId(studio, instructorName) {
  return deriveUuid(`${studio.name} ${instructorName}`);
}
