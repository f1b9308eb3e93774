/** Printed labels carry this prefix, so it can never change. */
const QR_PAYLOAD_PREFIX = 'box:';

export function createQrPayload(boxId: string): string {
  return QR_PAYLOAD_PREFIX + boxId;
}

/** Returns the box id in `text`, known or not, or null if `text` lacks QR_PAYLOAD_PREFIX. */
export function parseQrPayload(text: string): string | null {
  const payload = text.trim().toLowerCase();
  return payload.startsWith(QR_PAYLOAD_PREFIX) ? payload.slice(QR_PAYLOAD_PREFIX.length) : null;
}
