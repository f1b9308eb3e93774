import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { en } from '../i18n/locales/en';

type ValidationKey = `common.validation.${keyof typeof en.common.validation}`;

/** Translates a field error whose `message` is a key from the input schemas. */
export function useValidationMessage(
  error: FieldError | undefined,
  values: { maxLength?: number } = {},
): string | undefined {
  const { t } = useTranslation();
  return error && t(error.message as ValidationKey, values);
}
