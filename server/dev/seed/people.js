import { deriveUuid } from '../random.js';

export const TEST_PASSWORD = 'pedalume-dev';

function defineMember(fullName, displayName, thresholdPowerW, attributes = {}) {
  const email = `${fullName.split(' ')[0].toLowerCase()}@example.com`;
  return {
    id: deriveUuid(email),
    token: `dev-${deriveUuid(email)}`,
    email,
    fullName,
    displayName,
    thresholdPowerW,
    ...attributes,
  };
}

export const REGULAR_MEMBER = defineMember('Sam Rivera', 'SamR', 205, { birthYear: 1995, weightKg: 72 });
export const ONE_RIDE_MEMBER = defineMember('Alex Novak', 'AlexN', 165, {
  birthYear: 1988,
  weightKg: 81.6,
  units: 'imperial',
});
export const NEW_MEMBER = defineMember('Robin Hale', 'Robin', 170);

export const TEST_LOGINS = [
  { member: REGULAR_MEMBER, description: 'a year of history' },
  { member: ONE_RIDE_MEMBER, description: 'one ride, imperial units' },
  { member: NEW_MEMBER, description: 'new, no studio yet' },
];

const INCOGNITO = { privacy: { incognito: true } };
const REAL_NAME = { privacy: { showRealName: true, showMetricsOnScreen: true } };

/** The members whom the seed and the simulator book and ride. */
export const SIMULATED_RIDERS = [
  defineMember('Lena Kowalski', 'Lena K', 245),
  defineMember('Oscar Lindqvist', 'Oscar', 226, INCOGNITO),
  defineMember('Tom Osei', 'TomOnWheels', 210),
  defineMember('Priya Nair', 'Priya N', 198),
  defineMember('Hannah Schmidt', 'HillSeeker', 190),
  defineMember('Kenji Mori', 'Kenji', 186, INCOGNITO),
  defineMember('Marco De Luca', 'Marco D', 176),
  defineMember('Ines Vieira', 'Ines V', 168),
  defineMember('Chloe Martin', 'Chloé', 160, REAL_NAME),
  defineMember('Dmitri Volkov', 'Дима', 218),
  defineMember('Amara Eze', 'Amara ⚡', 194),
  defineMember('Noah Fischer', 'NoBrakes', 182),
  defineMember('Yuki Tanaka', 'ゆき', 142),
  defineMember('Fatima Haddad', 'Fatima H', 151),
  defineMember('Callum Reid', 'BigRing', 234),
  defineMember('Sofia Marino', 'Sofia', 137, REAL_NAME),
  defineMember('Wei Zhang', 'Wei Z', 173),
  defineMember('Grace Adeyemi', 'GraceUnderWatts', 188),
  defineMember('Liam Byrne', 'Liam B', 164),
  defineMember('Zara Malik', 'Zara', 129),
  defineMember('Mateo Alvarez', 'Teo', 201),
  defineMember('Freya Nilsen', 'Freya N', 156, { privacy: { showOnLeaderboard: false } }),
  defineMember('Idris Bello', 'Idris', 179),
  defineMember('Elif Demir', 'Elif D', 146),
  defineMember('Ruben Visser', 'Cadence King', 170),
  defineMember('Nadia Petrova', 'Nadia P', 133),
  defineMember('Jamal Wright', 'JW', 196),
  defineMember('Bea Santos', 'Bea', 122),
  defineMember('Viktor Horvat', 'Viktor H', 158),
  defineMember('Maeve Doyle', 'Maeve', 149),
];

export const ALL_MEMBERS = [...TEST_LOGINS.map(({ member }) => member), ...SIMULATED_RIDERS];
