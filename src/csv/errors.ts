/** A cause that prevents the import of a whole file. */
export type FileProblem =
  | { code: 'tooLarge' | 'tooManyRows' | 'workbook' | 'encoding' | 'noRows' | 'noNameColumn' }
  | { code: 'brokenQuotes'; rowNumber: number }
  | { code: 'ambiguousHeader'; firstHeading: string; secondHeading: string };

export class CsvFileError extends Error {
  override name = 'CsvFileError';

  constructor(readonly problem: FileProblem) {
    super(`CSV file cannot be imported: code=${problem.code}`);
  }
}
