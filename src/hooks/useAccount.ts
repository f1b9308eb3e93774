import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../i18n/languages';
import { useSyncMutation } from './useSync';

/** The email is written in the app's language. */
export function useRequestSignInCode() {
  const { resolvedLanguage } = useTranslation().i18n;
  const emailLanguage = LANGUAGES.find((language) => language === resolvedLanguage);
  return useSyncMutation('requestSignInCode', (engine, email: string) =>
    engine.requestSignInCode(email, emailLanguage),
  );
}

export function useVerifySignInCode(email: string) {
  return useSyncMutation('verifySignInCode', (engine, code: string) =>
    engine.verifySignInCode(email, code),
  );
}

export function useSignOut() {
  return useSyncMutation('signOut', (engine) => engine.signOut());
}

export function useDeleteAccount() {
  return useSyncMutation('deleteAccount', (engine) => engine.deleteAccount());
}
