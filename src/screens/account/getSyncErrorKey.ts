import { ApiError } from '../../api/apiError';

/** Returns the translation key that describes a failed call to the sync engine. */
export function getSyncErrorKey(error: unknown) {
  if (!(error instanceof ApiError)) return 'common.errors.writeFailed';
  switch (error.code) {
    case 'unreachable':
    case 'timeout':
      return 'sync.errors.unreachable';
    case 'rate_limited':
      return 'sync.errors.rateLimited';
    case 'invalid_session':
      return 'sync.errors.sessionExpired';
    default:
      return 'sync.errors.server';
  }
}
