import { z } from 'zod';

import { displayNameSchema, emailSchema, fullNameSchema, passwordSchema } from '../generated/schemas';

// Each field turns typed text into a request value. Its limits are the contract's, and its messages the member's.

/** Applies a generated schema, with one member-facing `message` for all of its checks. */
export function matchContract(schema, message) {
  return z.refine((value) => schema.safeParse(value).success, message);
}

// zod, like the server, counts code points, so an emoji is one character.
function createNameField(schema, { label, emptyMessage }) {
  return z
    .string()
    .trim()
    .min(1, { error: emptyMessage, abort: true })
    .min(schema.minLength, `${label} must be at least ${schema.minLength} characters.`)
    .max(schema.maxLength, `${label} can be at most ${schema.maxLength} characters.`);
}

export const fullNameField = createNameField(fullNameSchema, {
  label: 'Full name',
  emptyMessage: 'Enter your name.',
});

export const displayNameField = createNameField(displayNameSchema, {
  label: 'Display name',
  emptyMessage: 'Choose a display name.',
});

export const emailField = z
  .string()
  .trim()
  .min(1, 'Enter your email.')
  .check(matchContract(emailSchema, 'Enter an email like name@example.com.'));

const PASSWORD_TOO_LONG_MESSAGE = `A password can be at most ${passwordSchema.maxLength} characters.`;

export const NEW_PASSWORD_HINT = `At least ${passwordSchema.minLength} characters.`;

export const currentPasswordField = z
  .string()
  .min(1, 'Enter your password.')
  .max(passwordSchema.maxLength, PASSWORD_TOO_LONG_MESSAGE);

export const newPasswordField = z
  .string()
  .min(passwordSchema.minLength, `Use at least ${passwordSchema.minLength} characters.`)
  .max(passwordSchema.maxLength, PASSWORD_TOO_LONG_MESSAGE);
