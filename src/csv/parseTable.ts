import { CsvFileError } from './errors';
import { MAX_ROW_COUNT } from './limits';
import { parseRows, type TableRow } from './parseRows';
import { scoreHeader } from './scoreHeader';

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

/** Parses the start of `text` with each delimiter. */
function parseSamples(text: string) {
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    ...parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, HEADER_SEARCH_ROW_COUNT),
  }));
}

/**
 * Returns the delimiter and row with the highest header score. Papa Parse's own detection compares
 * cell counts, which a title or a single column misleads.
 */
function findHeader(text: string) {
  const candidates = parseSamples(text).flatMap(({ delimiter, rows }) => {
    const cellsByRow = rows.map((row) => row.cells);
    return rows.map((row, rowIndex) => ({
      row,
      rowIndex,
      delimiter,
      score: scoreHeader(row.cells, cellsByRow.slice(0, rowIndex)),
    }));
  });

  return candidates
    .filter(({ score }) => score > 0)
    .sort(
      (left, right) =>
        right.score - left.score ||
        left.row.rowNumber - right.row.rowNumber ||
        right.row.cells.length - left.row.cells.length ||
        DELIMITERS.indexOf(left.delimiter) - DELIMITERS.indexOf(right.delimiter),
    )
    .at(0);
}

/** Removes the quotes above the first line that parses as a header by itself. */
function removeTitleQuotes(text: string): string {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n', HEADER_SEARCH_ROW_COUNT);
  const headerIndex = lines.findIndex((line) => findHeader(line));
  if (headerIndex === -1) return text;

  const title = lines.slice(0, headerIndex).join('\n');
  return title.replaceAll('"', '') + text.slice(title.length);
}

function createMissingHeaderError(text: string): CsvFileError {
  const samples = parseSamples(text);
  // A row that is malformed under every delimiter may be the header.
  const rowNumber = samples[0].malformedRowNumber;
  if (rowNumber !== null && samples.every((sample) => sample.malformedRowNumber === rowNumber)) {
    return new CsvFileError({ code: 'brokenQuotes', rowNumber });
  }
  const hasRows = samples.every((sample) => sample.rows.length > 0 || sample.malformedRowNumber);
  return new CsvFileError({ code: hasRows ? 'noNameColumn' : 'noRows' });
}

/** Splits `fileText` into its header and rows. Throws `CsvFileError`. */
export function parseTable(fileText: string): Table {
  let text = fileText.replace(/\r\n?/g, '\n').replace(DELIMITER_DIRECTIVE, '');
  let header = findHeader(text);
  if (!header) {
    // Malformed quoting in a title ends the parse before the header.
    text = removeTitleQuotes(text);
    header = findHeader(text);
  }
  if (!header) throw createMissingHeaderError(text);

  const firstDataIndex = header.rowIndex + 1;
  const parsed = parseRows(text, header.delimiter, firstDataIndex + MAX_ROW_COUNT + 1);
  if (parsed.malformedRowNumber !== null) {
    throw new CsvFileError({ code: 'brokenQuotes', rowNumber: parsed.malformedRowNumber });
  }

  const rows = parsed.rows.slice(firstDataIndex);
  if (rows.length === 0) throw new CsvFileError({ code: 'noRows' });
  if (rows.length > MAX_ROW_COUNT) throw new CsvFileError({ code: 'tooManyRows' });
  return { header: parsed.rows[header.rowIndex], rows, hasTitle: header.rowIndex > 0 };
}
