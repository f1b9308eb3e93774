import Papa from 'papaparse';
import type { BoxSummary } from '../types/records';
import { runInBatches, type ProgressListener } from '../utils/runInBatches';
import { FORMULA_PATTERN } from './formulaEscape';

const NEWLINE = '\r\n';

const CELL_GETTERS: Record<string, (box: BoxSummary) => string> = {
  space: (box) => box.spaceName,
  location: (box) => box.locationName,
  shelf: (box) => box.shelf,
  name: (box) => box.name,
  description: (box) => box.description,
  notes: (box) => box.notes,
  labelMethod: (box) => box.labelStatus,
  updatedAt: (box) => new Date(box.updatedAt).toISOString(),
};

export const EXPORT_COLUMNS = Object.keys(CELL_GETTERS);

function buildCells(box: BoxSummary): string[] {
  return EXPORT_COLUMNS.map((column) => CELL_GETTERS[column](box));
}

function serializeRows(rows: string[][]): string {
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN }) + NEWLINE;
}

/** Returns an RFC 4180 file in UTF-8, with the byte order mark that Excel needs to detect that. */
export async function serializeBoxes(
  boxes: BoxSummary[],
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const chunks = [Papa.BYTE_ORDER_MARK, serializeRows([EXPORT_COLUMNS])];
  await runInBatches(
    boxes,
    (batch) => chunks.push(serializeRows(batch.map(buildCells))),
    onProgress,
  );
  return new TextEncoder().encode(chunks.join(''));
}
