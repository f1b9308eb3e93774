export const MAX_FILE_SIZE_MB = 50;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

/** Counts the non-empty rows below the header. Bounds the memory that a file of short rows needs. */
export const MAX_ROW_COUNT = 100_000;
