import { CsvFileError } from './errors';

/** ZIP (.xlsx, .ods, .numbers) and Compound File Binary (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

function isWorkbook(bytes: Uint8Array): boolean {
  return WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Decodes strict UTF-8 and removes its byte order mark. Throws `CsvFileError` for other data. */
export function decodeText(bytes: Uint8Array): string {
  if (isWorkbook(bytes)) throw new CsvFileError({ code: 'workbook' });
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError({ code: 'encoding' });
  }
  // ASCII text in UTF-16 without a byte order mark is valid UTF-8, with a NUL in every character.
  if (text.includes('\0')) throw new CsvFileError({ code: 'encoding' });
  return text;
}
