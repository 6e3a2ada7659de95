import { addDaysToKey, countDaysBetween } from './studioTime';

export const DAYS_PER_WEEK = 7;
export const EMPTY_FILTERS = { classTypes: [], instructorIds: [] };

/** The day strip's pages hold 7 days each, counted from today. Returns the first day of `dayKey`'s page. */
export function getPageStartKey(dayKey, todayKey) {
  const pageIndex = Math.floor(countDaysBetween(todayKey, dayKey) / DAYS_PER_WEEK);
  return addDaysToKey(todayKey, pageIndex * DAYS_PER_WEEK);
}

/** Selects the classes that start within the half-open ISO interval. */
export function selectClassesInRange(classes, { from, to }) {
  return classes.filter(
    ({ startAt }) => Date.parse(startAt) >= Date.parse(from) && Date.parse(startAt) < Date.parse(to),
  );
}

export function countFilters({ classTypes, instructorIds }) {
  return classTypes.length + instructorIds.length;
}

/** An empty list of values admits every class. */
export function filterClasses(classes, { classTypes, instructorIds }) {
  const isAdmitted = (values, value) => values.length === 0 || values.includes(value);
  return classes.filter(
    ({ classType, instructorId }) =>
      isAdmitted(classTypes, classType) && isAdmitted(instructorIds, instructorId),
  );
}

function listOptions(entries) {
  return [...new Map(entries)]
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

/** Returns the distinct `{ value, label }` options of each filter, in alphabetical order. */
export function listFilterOptions(classes) {
  return {
    classTypes: listOptions(classes.map(({ classType }) => [classType, classType])),
    instructorIds: listOptions(classes.map(({ instructor }) => [instructor.id, instructor.name])),
  };
}
