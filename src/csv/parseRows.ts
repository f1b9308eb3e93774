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

/** Papa Parse reads a quote as text when a space precedes it, as in `Tools, "Saw, drill"`. */
function trimAroundQuotedCells(text: string, delimiter: string): string {
  const quotedCell = '"[^"]*(?:""[^"]*)*"';
  const pattern = new RegExp(`(^|[${delimiter}]) *(${quotedCell}) *(?=[${delimiter}]|$)`, 'gm');
  return text.replace(pattern, '$1$2');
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
      else if (cells.some((cell) => cell !== '')) result.rows.push({ rowNumber, cells });
      if (errors.length > 0 || result.rows.length === maxRowCount) parser.abort();
    },
  });
  return result;
}
