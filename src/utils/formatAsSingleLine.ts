/** Replaces each run of line breaks in `text` with a middle dot. */
export function formatAsSingleLine(text: string): string {
  return text.replace(/\s*\n\s*/g, ' · ');
}
