import type { PrintDocument } from '../services/printer';
import type { PrintableLabel } from '../types/printableLabel';
import type { Size } from '../types/size';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { renderPageHtml } from './pageHtml';
import { paginateLabels } from './pagination';
import { PAPER_SIZES, type Sheet } from './sheets';

/** Bounds the document that the system's WebView must hold in memory. */
export const MAX_LABEL_COUNT = 1000;

export interface PrintJob {
  labels: PrintableLabel[];
  sheet: Sheet;
  /** The first free position on the first page. */
  startIndex: number;
}

export interface RenderProgress {
  renderedPageCount: number;
  pageCount: number;
}

/** Renders `job` page by page, yielding to the event loop so that the UI can draw its progress. */
export async function renderLabelDocument(
  { labels, sheet, startIndex }: PrintJob,
  onProgress?: (progress: RenderProgress) => void,
): Promise<PrintDocument> {
  if (labels.length > MAX_LABEL_COUNT) {
    throw new RangeError(
      `Too many labels: labelCount=${labels.length}, maxCount=${MAX_LABEL_COUNT}`,
    );
  }

  const pages = paginateLabels(labels, sheet, startIndex);
  const renderedPages: string[] = [];
  for (const page of pages) {
    if (renderedPages.length > 0) await yieldToEventLoop();
    renderedPages.push(renderPageHtml(page, sheet));
    onProgress?.({ renderedPageCount: renderedPages.length, pageCount: pages.length });
  }

  const pageSize = PAPER_SIZES[sheet.paperId];
  return { html: renderDocumentHtml(renderedPages.join('\n'), pageSize), pageSize };
}

/** WebKit scales the body to the paper's width, so a body of that width prints at 100%. */
function renderDocumentHtml(body: string, { width, height }: Size): string {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<title>Whichbox</title>
<style>
@page { size: ${width}pt ${height}pt; margin: 0 }
body { width: ${width}pt; margin: 0; -webkit-text-size-adjust: none }
section + section { break-before: page }
section > svg { display: block }
</style>
</head>
<body>${body}</body>
</html>`;
}
