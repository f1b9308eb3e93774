import type { FileStorage } from '../../src/services/fileStorage';
import type { PrintDocument, Printer } from '../../src/services/printer';

export interface FakePrinter extends Printer {
  printedDocuments: PrintDocument[];
}

/** The "PDF" that this printer creates holds the document's HTML. */
export function createFakePrinter(fileStorage: FileStorage): FakePrinter {
  const printedDocuments: PrintDocument[] = [];
  return {
    printedDocuments,
    createPdf: ({ html }) => fileStorage.writeTemporaryFile('print.pdf', html),
    async openPrintDialog(printDocument) {
      printedDocuments.push(printDocument);
      return { isCancelled: false };
    },
  };
}
