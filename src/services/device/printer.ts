import { printAsync, printToFileAsync } from 'expo-print';
import type { PrintDocument, Printer } from '../printer';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export function createDevicePrinter(): Printer {
  return {
    createPdf,
    async openPrintDialog(printDocument) {
      // Given HTML, Android would lay it out again for the dialog's own paper size. It reads the
      // PDF after printAsync has resolved, so the file stays in the cache directory.
      const uri = await createPdf(printDocument);
      try {
        await printAsync({ uri });
        return { isCancelled: false };
      } catch (error) {
        if (isCancellation(error)) return { isCancelled: true };
        throw error;
      }
    },
  };
}

async function createPdf({ html, pageSize }: PrintDocument): Promise<string> {
  // Without textZoom, Android's WebView applies the system font scale to the page.
  const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
  return uri;
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLATION_ERROR_CODE;
}
