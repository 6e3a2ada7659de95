import { createMember } from '../../test/factories';
import { createProfileFormSchema, getProfileChanges, getProfileFormValues } from './profileForm';

function parseProfile(typedValues, memberOverrides) {
  const member = createMember(memberOverrides);
  const { data, error } = createProfileFormSchema(member).safeParse({
    ...getProfileFormValues(member),
    ...typedValues,
  });
  return {
    values: data,
    message: error?.issues[0].message,
    changes: data && getProfileChanges(data, member),
  };
}

describe('weight', () => {
  it.each([
    ['72,5', 72.5],
    [' 72.5 ', 72.5],
    ['72.', 72],
    ['68kg', 68],
    ['68 KG', 68],
    ['٧٢٫٥', 72.5],
    ['۶۸', 68],
    ['６８', 68],
    ['30', 30],
    ['250', 250],
    ['', null],
    ['  ', null],
  ])('reads %j as %j kg', (text, weightKg) => {
    expect(parseProfile({ weightKg: text }).values.weightKg).toBe(weightKg);
  });

  it.each(['20', '29,9', '250.1', '-72', '7e1', '0x48', '72,5,1', 'heavy', '150 lb', 'kg'])(
    'refuses %j with the range',
    (text) => {
      expect(parseProfile({ weightKg: text }).message).toBe('Weight must be between 30 and 250 kg.');
    },
  );

  it('converts pounds to kilograms', () => {
    expect(parseProfile({ weightKg: '160' }, { units: 'imperial' }).values.weightKg).toBe(72.57);
  });

  it('states the range in pounds to an imperial member', () => {
    expect(parseProfile({ weightKg: '60' }, { units: 'imperial' }).message).toBe(
      'Weight must be between 66.2 and 551.1 lb.',
    );
  });

  it.each([
    [72.57, 'metric'],
    [72.5, 'imperial'],
    [30, 'imperial'],
    [250, 'imperial'],
  ])('leaves an unedited %d kg unchanged in %s units', (weightKg, units) => {
    expect(parseProfile({}, { weightKg, units }).changes).toEqual({});
  });
});

it.each(['95', '1919', '2015', '1990.5'])('refuses the birth year %j with the range', (birthYear) => {
  expect(parseProfile({ birthYear }, { latestBirthYear: 2014 }).message).toBe(
    'Birth year must be between 1920 and 2014.',
  );
});

it.each(['99', '231', '180,5'])('refuses the max heart rate %j with the range', (maxHr) => {
  expect(parseProfile({ maxHr }).message).toBe('Max heart rate must be between 100 and 230 bpm.');
});

it.each(['🚴'.repeat(20), '李明', 'مريم'])('accepts the display name %s', (displayName) => {
  expect(parseProfile({ displayName }).values.displayName).toBe(displayName);
});

it.each([
  ['🚴', 'Display name must be at least 2 characters.'],
  ['🚴'.repeat(21), 'Display name can be at most 20 characters.'],
  ['   ', 'Choose a display name.'],
])('refuses the display name %j', (displayName, message) => {
  expect(parseProfile({ displayName }).message).toBe(message);
});

it('lists only the edited fields as changes', () => {
  expect(parseProfile({ fullName: ' Maya Chen ', maxHr: '' }).changes).toEqual({
    fullName: 'Maya Chen',
    maxHr: null,
  });
});
