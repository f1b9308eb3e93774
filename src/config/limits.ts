import type { RecordLimits } from '../types/records';

// Text lengths count Unicode code points.
export const MAX_NAME_LENGTH = 60;
export const MAX_LOCATION_NOTE_LENGTH = 500;
export const MAX_SHELF_LENGTH = 40;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_LABEL_TEXT_LENGTH = 100;
export const MAX_SEARCH_QUERY_LENGTH = 100;

/** Applies to adding photos. Sync can leave a box with more. */
export const MAX_PHOTO_COUNT = 5;
export const MAX_PHOTO_SIDE_PX = 2048;
export const MAX_THUMBNAIL_SIDE_PX = 320;

export const FREE_RECORD_LIMITS: RecordLimits = { maxSpaceCount: 1, maxBoxCount: 5 };
export const PRO_RECORD_LIMITS: RecordLimits = { maxSpaceCount: Infinity, maxBoxCount: Infinity };
