import { CsvFileError } from './errors';
import { scoreHeader } from './header';
import { MAX_ROW_COUNT } from './limits';
import { parseRows, type TableRow } from './parseRows';

/** Tab is first so that it wins for a single column, whose commas are then text. */
const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_LENGTH = 65_536;
const HEADER_SEARCH_ROW_COUNT = 50;

/** Excel's delimiter directive, which Excel does not show as a row. */
const DELIMITER_DIRECTIVE = /^sep=.\n/i;

export interface Table {
  header: TableRow;
  /** The non-empty rows below the header. */
  rows: TableRow[];
  hasTitle: boolean;
}

/**
 * Returns the delimiter and row that name the most fields. Papa Parse's own detection compares
 * cell counts, which a title or a single column misleads.
 */
function locateHeader(text: string) {
  const samples = DELIMITERS.map((delimiter) =>
    parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, HEADER_SEARCH_ROW_COUNT),
  );
  const [best] = samples
    .flatMap(({ rows }, delimiterIndex) =>
      rows.map((row, rowIndex) => ({
        row,
        rowIndex,
        delimiterIndex,
        score: scoreHeader(row.cells),
      })),
    )
    .filter(({ score }) => score > 0)
    .sort(
      (left, right) =>
        right.score - left.score ||
        left.row.rowNumber - right.row.rowNumber ||
        right.row.cells.length - left.row.cells.length ||
        left.delimiterIndex - right.delimiterIndex,
    );
  if (best) return { delimiter: DELIMITERS[best.delimiterIndex], headerIndex: best.rowIndex };

  // A row that is malformed under every delimiter may conceal the header.
  const rowNumber = samples[0].malformedRowNumber;
  if (rowNumber !== null && samples.every((sample) => sample.malformedRowNumber === rowNumber)) {
    throw new CsvFileError({ code: 'brokenQuotes', rowNumber });
  }
  const hasRows = samples.every((sample) => sample.rows.length > 0 || sample.malformedRowNumber);
  throw new CsvFileError({ code: hasRows ? 'noNameColumn' : 'noRows' });
}

/** Splits `fileText` into its header and rows. Throws `CsvFileError`. */
export function parseTable(fileText: string): Table {
  const text = fileText.replace(/\r\n?/g, '\n').replace(DELIMITER_DIRECTIVE, '');
  const { delimiter, headerIndex } = locateHeader(text);
  const firstDataIndex = headerIndex + 1;
  const parsed = parseRows(text, delimiter, firstDataIndex + MAX_ROW_COUNT + 1);
  if (parsed.malformedRowNumber !== null) {
    throw new CsvFileError({ code: 'brokenQuotes', rowNumber: parsed.malformedRowNumber });
  }

  const rows = parsed.rows.slice(firstDataIndex);
  if (rows.length === 0) throw new CsvFileError({ code: 'noRows' });
  if (rows.length > MAX_ROW_COUNT) throw new CsvFileError({ code: 'tooManyRows' });
  return { header: parsed.rows[headerIndex], rows, hasTitle: headerIndex > 0 };
}
