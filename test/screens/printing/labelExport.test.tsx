import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedBox } from '../../factories';
import { renderApp } from '../../renderApp';
import { pressButtons } from '../../support/controls';

async function renderShowLabel(entitlement) {
  const app = await renderApp({
    entitlement,
    seed: (context) => seedBox(context, { name: 'Camping gear', label: { method: 'qr' } }),
  });
  await pressButtons(/Camping gear/, 'Show Label');
  await screen.findByRole('button', { name: 'Print' });
  return app;
}

describe('for a free user', () => {
  it('marks the three actions as Pro', async () => {
    await renderShowLabel('free');

    expect(screen.getAllByText('PRO')).toHaveLength(3);
  });

  it.each(['Print', 'Export PDF', 'Export PNG'])('%s opens the Paywall', async (actionName) => {
    const { services } = await renderShowLabel('free');

    await pressButtons(actionName);
    expect(await screen.findByRole('button', { name: 'Buy Annual' })).toBeOnTheScreen();

    await pressButtons('Close');
    await screen.findByRole('button', { name: actionName });
    expect(services.printer.printedDocuments).toEqual([]);
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  it('continues the export after a purchase', async () => {
    const { services } = await renderShowLabel('free');

    await pressButtons('Export PDF', 'Buy Annual', 'Continue');

    await waitFor(() => expect(services.fileSharer.sharedFiles).toHaveLength(1));
  });
});

describe('for a Pro user', () => {
  it('shows no Pro badge', async () => {
    await renderShowLabel('lifetime');

    expect(screen.queryByText('PRO')).not.toBeOnTheScreen();
  });

  it('prints the label once on a double tap', async () => {
    const { services } = await renderShowLabel('lifetime');
    const printButton = screen.getByRole('button', { name: 'Print' });

    fireEvent.press(printButton);
    fireEvent.press(printButton);

    await waitFor(() => expect(services.printer.printedDocuments).not.toEqual([]));
    expect(services.printer.printedDocuments).toMatchObject([
      { html: expect.stringContaining('Camping gear') },
    ]);
  });

  it.each([
    ['Export PDF', { fileName: 'Camping-gear.pdf', mimeType: 'application/pdf' }],
    ['Export PNG', { fileName: 'Camping-gear.png', mimeType: 'image/png' }],
  ])('%s shares a file named after the box', async (actionName, expectedFile) => {
    const { services } = await renderShowLabel('lifetime');

    await pressButtons(actionName);

    await waitFor(() => expect(services.fileSharer.sharedFiles).toMatchObject([expectedFile]));
  });

  it('shows a failed export until a retry succeeds', async () => {
    const { services } = await renderShowLabel('lifetime');
    jest.spyOn(services.viewCapturer, 'capturePng').mockRejectedValueOnce(new Error('Disk full'));

    await pressButtons('Export PNG');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t export the PNG/);

    await pressButtons('Export PNG');
    await waitFor(() => expect(services.fileSharer.sharedFiles).toHaveLength(1));
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('opens the label on the print screen for a sticker sheet', async () => {
    await renderShowLabel('lifetime');

    await pressButtons('Use a sticker sheet');

    expect(await screen.findByText('1 label · 1 page')).toBeOnTheScreen();
  });
});
