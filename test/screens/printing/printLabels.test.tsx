import { act, screen, waitFor } from '@testing-library/react-native';
import { deleteBoxes } from '../../../src/database/boxDeletion';
import { listBoxIds, listBoxSummaries } from '../../../src/database/boxQueries';
import { seedBox, seedLocation } from '../../factories';
import { renderApp } from '../../renderApp';
import { pressButtons, pressControl } from '../../support/controls';

const BOX_NAMES = ['Baking', 'Cables', 'Skis'];
const OPEN_GARAGE = ['Options for Garage', 'Print labels'];

async function seedBoxes(context) {
  await seedBox(context, { name: 'Baking', label: { method: 'text', text: 'KITCHEN 2' } });
  await seedBox(context, { name: 'Cables' });
  const locationId = await seedLocation(context, { name: 'Attic' });
  await seedBox(context, { locationId, name: 'Skis', label: { method: 'qr' } });
}

async function renderAndPress(...buttonNames) {
  const app = await renderApp({ entitlement: 'lifetime', seed: seedBoxes });
  await pressButtons(...buttonNames);
  return app;
}

async function selectSheet(name) {
  await pressButtons(/^Paper,/);
  await pressControl('radio', name);
}

async function findPrintedBoxNames({ printer }) {
  await waitFor(() => expect(printer.printedDocuments).toHaveLength(1));
  return BOX_NAMES.filter((name) => printer.printedDocuments[0].html.includes(name));
}

async function listLabelStatuses(context) {
  return (await listBoxSummaries(context, {})).map((box) => box.labelStatus);
}

/** Keeps PDF creation pending. The returned function waits for its start, then completes it. */
function deferPdfCreation({ printer, fileStorage }) {
  let resolvePdf;
  jest
    .spyOn(printer, 'createPdf')
    .mockReturnValue(new Promise((resolve) => (resolvePdf = resolve)));
  return async () => {
    await waitFor(() => expect(printer.createPdf).toHaveBeenCalled());
    await act(async () => resolvePdf(await fileStorage.writeTemporaryFile('print.pdf', '')));
  };
}

describe('scope', () => {
  it('prints the boxes of a Location', async () => {
    const { services } = await renderAndPress(...OPEN_GARAGE, 'Print');

    expect(await findPrintedBoxNames(services)).toEqual(['Baking', 'Cables']);
  });

  it('prints the boxes of a Space', async () => {
    const { services } = await renderAndPress(/switch Space/, 'Print labels', 'Print');

    expect(await findPrintedBoxNames(services)).toEqual(BOX_NAMES);
  });

  it('prints the selected boxes', async () => {
    const { services } = await renderAndPress('Select boxes');

    await pressControl('checkbox', /Skis/);
    await pressButtons('Print labels', 'Print');

    expect(await findPrintedBoxNames(services)).toEqual(['Skis']);
  });

  it('shows the empty state when the boxes have been deleted in the meantime', async () => {
    const { context } = await renderAndPress('Options for Garage');
    await deleteBoxes(context, await listBoxIds(context, {}));

    await pressButtons('Print labels');

    expect(await screen.findByText('Nothing to print')).toBeOnTheScreen();
  });

  it('offers Retry when the boxes cannot be read', async () => {
    const { services } = await renderAndPress('Options for Garage');
    services.sqlConnection.setFailingStatements(/select/i);
    await pressButtons('Print labels');
    await screen.findByRole('button', { name: 'Retry' });

    services.sqlConnection.setFailingStatements(null);
    await pressButtons('Retry');

    expect(await screen.findByText('2 labels · 1 page')).toBeOnTheScreen();
  });
});

describe('sheet', () => {
  it('counts a second page when the last position is the first free one', async () => {
    await renderAndPress(...OPEN_GARAGE);

    await pressControl('radio', 'Row 3, column 2');

    expect(screen.getByText('2 labels · 2 pages')).toBeOnTheScreen();
    expect(screen.getAllByText('Used')).toHaveLength(5);
  });

  it('starts at the first position of a newly selected sheet', async () => {
    await renderAndPress(...OPEN_GARAGE, 'Start one label later');
    expect(screen.getByRole('radio', { name: 'Row 1, column 2' })).toBeChecked();

    await selectSheet(/Avery 5160/);

    expect(screen.getByText('1 / 30')).toBeOnTheScreen();
  });

  it('restores the selected sheet after a relaunch', async () => {
    const { services } = await renderAndPress(...OPEN_GARAGE);
    await selectSheet(/Avery L7163/);
    screen.unmount();

    await renderApp({ services });
    await pressButtons(...OPEN_GARAGE);

    expect(await screen.findByRole('button', { name: 'Paper, Avery L7163' })).toBeOnTheScreen();
  });
});

describe('unlabelled boxes', () => {
  it('registers their QR labels after printing and keeps other labels', async () => {
    const { context } = await renderAndPress(...OPEN_GARAGE);
    expect(await screen.findByText(/^1 box has no label yet/)).toBeOnTheScreen();

    await pressButtons('Print');

    expect(await screen.findByText('1 QR label saved')).toBeOnTheScreen();
    expect(await act(() => listLabelStatuses(context))).toEqual(['text', 'qr', 'qr']);
  });

  it('registers nothing when the print dialog is cancelled', async () => {
    const { services, context } = await renderAndPress(...OPEN_GARAGE);
    jest.spyOn(services.printer, 'openPrintDialog').mockResolvedValue({ isCancelled: true });

    await pressButtons('Print');

    await waitFor(() => expect(services.printer.openPrintDialog).toHaveBeenCalled());
    expect(await listLabelStatuses(context)).toEqual(['text', 'none', 'qr']);
  });

  it('shows an error and registers nothing when printing fails', async () => {
    const { services, context } = await renderAndPress(...OPEN_GARAGE);
    jest.spyOn(services.printer, 'openPrintDialog').mockRejectedValue(new Error('No printer'));

    await pressButtons('Print');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t print/);
    expect(await listLabelStatuses(context)).toEqual(['text', 'none', 'qr']);
  });

  it('reports labels that could not be saved', async () => {
    const { services } = await renderAndPress(...OPEN_GARAGE);
    services.sqlConnection.setFailingStatements(/insert/i);

    await pressButtons('Print');

    expect(await screen.findByText(/Couldn’t save the QR labels/)).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  it('shows progress until it shares a file named after the Location', async () => {
    const { services } = await renderAndPress(...OPEN_GARAGE);
    const completePdf = deferPdfCreation(services);
    await pressControl('radio', 'Row 3, column 2');

    await pressButtons('Export PDF');
    expect(await screen.findByRole('progressbar', { name: 'Creating the PDF…' })).toBeOnTheScreen();

    await completePdf();
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expect(services.fileSharer.sharedFiles).toMatchObject([{ fileName: 'Garage-labels.pdf' }]);
  });

  it('opens no share sheet after the user has left the screen', async () => {
    const { services } = await renderAndPress(...OPEN_GARAGE);
    const completePdf = deferPdfCreation(services);

    await pressButtons('Export PDF', 'Back');
    await completePdf();

    expect(services.fileSharer.sharedFiles).toEqual([]);
  });
});
