import { useTranslation } from 'react-i18next';
import { LocationNotEmptyError, RecordLimitError, RecordNotFoundError } from '../database/errors';
import { UnreadableImageError } from '../photos/errors';

/** Returns a function that describes a failed write in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return (error) => {
    if (error instanceof UnreadableImageError) return t('common.errors.unreadablePhoto');
    if (error instanceof RecordNotFoundError)
      return t(`common.errors.notFound.${error.recordType}`);
    if (error instanceof RecordLimitError) return t('common.errors.limitReached');
    if (error instanceof LocationNotEmptyError) {
      return t('common.errors.locationNotEmpty', { count: error.boxCount });
    }
    return t('common.errors.writeFailed');
  };
}
