/** Omits joinCode, which is what admits a member. */
export function serializeStudio(studio) {
  return {
    id: studio.id,
    name: studio.name,
    city: studio.city,
    timezone: studio.timezone,
    hasNumberedBikes: studio.hasNumberedBikes,
  };
}

export function serializeInstructor(instructor) {
  return {
    id: instructor.id,
    studioId: instructor.studioId,
    name: instructor.name,
    photoUrl: instructor.photoUrl ?? null,
  };
}
