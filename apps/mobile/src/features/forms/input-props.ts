// The keyboard and autofill settings of each kind of account field.

export const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export const EMAIL_INPUT_PROPS = {
  label: 'E-mail',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Password managers pair a password with a `username` field. */
export const OWN_EMAIL_INPUT_PROPS = { ...EMAIL_INPUT_PROPS, autoComplete: 'username' } as const;

export const PHONE_INPUT_PROPS = { label: 'Phone (optional)', inputMode: 'tel' } as const;

export const NEW_PASSWORD_INPUT_PROPS = { autoComplete: 'new-password', hint: 'At least 10 characters' } as const;
