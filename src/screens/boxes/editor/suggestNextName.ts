const TRAILING_NUMBER = /\d+$/;

/** Returns `name` with its trailing number incremented, or an empty string if it has none. */
export function suggestNextName(name: string): string {
  if (!TRAILING_NUMBER.test(name)) return '';
  return name.replace(TRAILING_NUMBER, (digits) =>
    String(BigInt(digits) + 1n).padStart(digits.length, '0'),
  );
}
