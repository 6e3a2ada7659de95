import { changePasswordFormSchema, joinCodeFormSchema, signInFormSchema } from './accountForms';

const getMessage = (schema, values) => schema.safeParse(values).error.issues[0].message;

it.each(['ab12cd', ' AB1 2CD ', 'ab1-2cd', 'ab1\u20132cd', 'AB12CD\n'])(
  'reads the join code %j',
  (joinCode) => {
    expect(joinCodeFormSchema.parse({ joinCode })).toEqual({ joinCode: 'AB12CD' });
  },
);

it.each(['', 'AB12C', 'AB12CDE', 'AB12C!'])('refuses the join code %j', (joinCode) => {
  expect(getMessage(joinCodeFormSchema, { joinCode })).toBe('A join code has 6 letters and numbers.');
});

it('trims the email and keeps the spaces of the password', () => {
  expect(signInFormSchema.parse({ email: ' Sam@Example.com ', password: ' secret ' })).toEqual({
    email: 'Sam@Example.com',
    password: ' secret ',
  });
});

it.each(['sam', 'sam@example', 'sam @example.com', 'sam@example,com'])('refuses the email %j', (email) => {
  expect(getMessage(signInFormSchema, { email, password: 'secret' })).toBe(
    'Enter an email like name@example.com.',
  );
});

it.each([
  [7, 'Use at least 8 characters.'],
  [129, 'A password can be at most 128 characters.'],
])('refuses a new password of %d characters', (length, message) => {
  expect(
    getMessage(changePasswordFormSchema, { currentPassword: 'old', newPassword: 'x'.repeat(length) }),
  ).toBe(message);
});
