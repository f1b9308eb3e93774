import { version } from '../../package.json';

export const APP_VERSION = version;

/** Under `SQLite/` in the document directory. Renaming it would orphan users' records. */
export const DATABASE_FILE_NAME = 'whichbox.db';

/** Holds photos and label images, in the document directory. Renaming it would orphan them. */
export const MEDIA_DIRECTORY_NAME = 'media';
