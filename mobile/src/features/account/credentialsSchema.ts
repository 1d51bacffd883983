import * as z from 'zod';
import { i18n } from '../../i18n';

export const MIN_PASSWORD_LENGTH = 8;

export type SignInMode = 'signIn' | 'signUp' | 'reset';

export const currentPasswordField = z
  .string()
  .min(1, { error: () => i18n.t('account.passwordRequired') });

export function createCredentialsSchema(mode: SignInMode) {
  const passwordFields = {
    signIn: currentPasswordField,
    signUp: z
      .string()
      .min(MIN_PASSWORD_LENGTH, i18n.t('account.passwordHint', { min: MIN_PASSWORD_LENGTH })),
    reset: z.string(),
  };
  return z.object({
    // NFKC converts an address that was typed with a Japanese keyboard in full-width mode.
    email: z
      .string()
      .normalize('NFKC')
      .trim()
      .pipe(z.email(i18n.t('account.error.invalidEmail'))),
    password: passwordFields[mode],
  });
}
