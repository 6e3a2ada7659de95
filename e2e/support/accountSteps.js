import { randomUUID } from 'node:crypto';
import { createMemberClient } from '../../server/dev/apiClients.js';
import { expect } from './test.js';

export const PASSWORD = 'correct horse battery';

export const createEmail = () => `rider.${randomUUID().slice(0, 8)}@example.com`;

/** Registers through the API, so that PASSWORD signs in, and joins `studio` if given. Returns the Member and its `token`. */
export async function registerMember({ apiUrl }, { studio, ...fields } = {}) {
  const account = {
    email: createEmail(),
    password: PASSWORD,
    fullName: 'Sam Rivera',
    displayName: 'SamR',
    ...fields,
  };
  const { member, token } = await createMemberClient(apiUrl).sendRequest('POST', '/auth/register', account);
  if (studio)
    await createMemberClient(apiUrl, token).sendRequest('POST', '/me/studio', { joinCode: studio.joinCode });
  return { ...member, token };
}

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** A row's accessible name continues with its value, so `name` matches the start. */
export const pressButton = (page, name) =>
  page
    .getByRole('button', { name: new RegExp(`^${name}(,|$)`) })
    .last()
    .click();

export const openProfile = (page) => page.getByRole('tab', { name: 'Profile' }).click();

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
}

export async function signIn(page, { email, password = PASSWORD }) {
  await fillFields(page, { Email: email, Password: password });
  await pressButton(page, 'Sign in');
}

export async function signOut(page) {
  await openProfile(page);
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
}

export async function waitForResetLink({ mails }, email) {
  const findMail = () => mails.find((mail) => mail.to.text.includes(email));
  await expect.poll(findMail).toBeDefined();
  return findMail().text.match(/http\S+/)[0];
}
