import type { Size } from '../types/size';

export interface PrintDocument {
  /** Self-contained HTML: iOS loads no local resources. */
  html: string;
  /** In whole points, because Android takes integers. */
  pageSize: Size;
}

export interface Printer {
  /** Renders the document and returns the URI of a temporary PDF file. */
  createPdf(printDocument: PrintDocument): Promise<string>;
  /** Opens the system print dialog. Android never reports a cancellation. */
  openPrintDialog(printDocument: PrintDocument): Promise<{ isCancelled: boolean }>;
}
