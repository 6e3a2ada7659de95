import { z } from 'zod';

import { joinCodeSchema } from '../generated/schemas';
import {
  currentPasswordField,
  displayNameField,
  emailField,
  fullNameField,
  matchContract,
  newPasswordField,
} from './fields';

// Smart punctuation replaces a typed hyphen with one of the dashes U+2010 to U+2015.
const CODE_SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

export const signInFormSchema = z.object({ email: emailField, password: currentPasswordField });

export const createAccountFormSchema = z.object({
  fullName: fullNameField,
  displayName: displayNameField,
  email: emailField,
  password: newPasswordField,
});

export const forgotPasswordFormSchema = z.object({ email: emailField });

export const changePasswordFormSchema = z.object({
  currentPassword: currentPasswordField,
  newPassword: newPasswordField,
});

export const joinCodeFormSchema = z.object({
  joinCode: z
    .string()
    .overwrite((text) => text.replace(CODE_SEPARATOR_PATTERN, '').toUpperCase())
    .check(matchContract(joinCodeSchema, 'A join code has 6 letters and numbers.')),
});
