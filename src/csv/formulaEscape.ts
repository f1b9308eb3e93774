/**
 * Matches the cells that the export prefixes with an apostrophe: those that a spreadsheet would
 * evaluate, and those that already look escaped, which keeps the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r\n＝＋－＠]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
