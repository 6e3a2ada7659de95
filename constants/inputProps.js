// React Native maps `autoComplete` to iOS's textContentType and to Android's autofill hints.

/** "username" is the hint by which password managers pair an email with its password. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const CURRENT_PASSWORD_INPUT_PROPS = { isPassword: true, autoComplete: 'current-password' };

export const NEW_PASSWORD_INPUT_PROPS = { isPassword: true, autoComplete: 'new-password' };

export const FULL_NAME_INPUT_PROPS = { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false };

export const DISPLAY_NAME_INPUT_PROPS = { autoComplete: 'off', autoCapitalize: 'words', autoCorrect: false };

export const BIRTH_YEAR_INPUT_PROPS = { inputMode: 'numeric', autoComplete: 'bday-year' };
