import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { getSyncErrorKey } from './getSyncErrorKey';

/** Returns a function that awaits a sync mutation and shows its error or `successMessage`. */
export function useOutcomeToast() {
  const { t } = useTranslation();
  const showToast = useToast();

  return async function showOutcome(mutation: Promise<void>, successMessage?: string) {
    try {
      await mutation;
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showToast(t(getSyncErrorKey(error)), 'error');
    }
  };
}
