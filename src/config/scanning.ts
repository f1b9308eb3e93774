/** The image that text and QR recognition read, and that a photographed label stores. */
export const MAX_FRAME_IMAGE_SIDE_PX = 1600;
export const FRAME_IMAGE_QUALITY = 0.9;

/** Idle time between captures, in which the JavaScript thread handles taps. */
export const CAPTURE_INTERVAL_MS = 250;
export const CAPTURE_RETRY_DELAY_MS = 1000;
export const CAPTURE_TIMEOUT_MS = 4000;
export const RECOGNITION_TIMEOUT_MS = 15_000;
export const MAX_CONSECUTIVE_CAPTURE_FAILURES = 5;

/** Scanning time without a match after which Scan links to Search. */
export const NO_MATCH_TIMEOUT_MS = 8000;
/** The pause after the sheet is dismissed. A label still in view would otherwise reopen it at once. */
export const RESUME_DELAY_MS = 1500;
/** How long the notice for an unregistered QR code stays after the code was last seen. */
export const UNREGISTERED_CODE_NOTICE_MS = 4000;
/** Longer than a label, because a correction starts from all the text in the viewfinder. */
export const MAX_TYPED_TEXT_LENGTH = 1000;
