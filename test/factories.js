let uuidCount = 0;

/** Returns a valid UUID that is unique within a test file. */
export function createUuid() {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

const HOME_STUDIO_ID = createUuid();

export function createStudio(overrides) {
  return {
    id: createUuid(),
    name: 'Northside Cycle',
    city: 'London',
    timezone: 'Europe/London',
    hasNumberedBikes: true,
    ...overrides,
  };
}

/** `homeStudioId` follows `homeStudio`; pass `homeStudio: null` for a member who has none. */
export function createMember({ homeStudio = createStudio({ id: HOME_STUDIO_ID }), ...overrides } = {}) {
  return {
    id: createUuid(),
    authUid: createUuid(),
    email: 'maya@example.com',
    fullName: 'Maya Okafor',
    displayName: 'Maya O',
    photoUrl: null,
    weightKg: 64,
    birthYear: 1992,
    latestBirthYear: 2014,
    maxHr: 190,
    estimatedMaxHr: 184,
    zoneThresholds: [114, 133, 152, 171],
    units: 'metric',
    remindersEnabled: true,
    homeStudioId: homeStudio?.id ?? null,
    homeStudio,
    deletionRequestedAt: null,
    createdAt: '2026-01-05T09:00:00.000Z',
    ...overrides,
  };
}
