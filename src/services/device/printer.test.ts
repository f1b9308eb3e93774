import { printAsync, printToFileAsync } from 'expo-print';
import { createDevicePrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const PDF_URI = 'file:///cache/Print/labels.pdf';
const printDocument = { html: '<p>Label</p>', pageSize: { width: 595, height: 842 } };

const createNativeError = (code) => Object.assign(new Error('Native error'), { code });

beforeEach(() => {
  jest.resetAllMocks();
  printToFileAsync.mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

it('renders at the page size of the document, ignoring the system font scale', async () => {
  await expect(createDevicePrinter().createPdf(printDocument)).resolves.toBe(PDF_URI);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Label</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it('passes the rendered PDF to the print dialog', async () => {
  await createDevicePrinter().openPrintDialog(printDocument);

  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI });
});

it('reports a closed iOS print dialog as a cancellation', async () => {
  printAsync.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

  await expect(createDevicePrinter().openPrintDialog(printDocument)).resolves.toEqual({
    isCancelled: true,
  });
});

it('rejects when the print job fails', async () => {
  const error = createNativeError('ERR_PRINTING_JOB_FAILED');
  printAsync.mockRejectedValue(error);

  await expect(createDevicePrinter().openPrintDialog(printDocument)).rejects.toBe(error);
});
