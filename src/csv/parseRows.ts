import Papa from 'papaparse';

export interface TableRow {
  /** As a spreadsheet shows it: from 1, counting empty rows but not line breaks inside a cell. */
  rowNumber: number;
  cells: string[];
}

interface ParsedRows {
  rows: TableRow[];
  /** The row whose malformed quoting ended the parse. */
  malformedRowNumber: number | null;
}

/** An empty cell, a divider such as `-----`, or a Markdown code fence. */
const BLANK_CELL = /^[-=_`]*$/;

/** The repetition is bounded because each one takes a backtracking stack entry. */
const QUOTED_CELL = '"[^"]*(?:""[^"]*){0,5000}"';

/** Papa Parse reads a quote as text when a space precedes it, as in `Tools, "Saw, drill"`. */
function trimAroundQuotedCells(text: string, delimiter: string): string {
  const separator = `[${delimiter}\n]`;
  const space = `[^\\S${delimiter}\n]`;
  const dittoMark = `"${space}*${separator}`;
  const cellStart = `(^|${separator})(?:${space}+(?!${dittoMark}))?`;
  const cellEnd = `${space}*(?=${separator}|$)`;
  return text.replace(new RegExp(`${cellStart}(${QUOTED_CELL})${cellEnd}`, 'g'), '$1$2');
}

/** Returns up to `maxRowCount` non-empty rows with trimmed cells. `text` has LF line endings. */
export function parseRows(text: string, delimiter: string, maxRowCount: number): ParsedRows {
  const result: ParsedRows = { rows: [], malformedRowNumber: null };
  let rowNumber = 0;
  Papa.parse<string[]>(trimAroundQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map((cell) => cell.trim());
      if (errors.length > 0) result.malformedRowNumber = rowNumber;
      else if (!cells.every((cell) => BLANK_CELL.test(cell)))
        result.rows.push({ rowNumber, cells });
      if (errors.length > 0 || result.rows.length === maxRowCount) parser.abort();
    },
  });
  return result;
}
