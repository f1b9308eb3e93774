import { screen, waitFor } from '@testing-library/react-native';
import { deleteBoxes } from '../../../src/database/boxDeletion';
import { seedBox, seedLocation, seedSpace } from '../../factories';
import { renderApp } from '../../renderApp';
import { pressButtons, pressControl } from '../../support/controls';

async function seedTwoSpaces(context) {
  await seedBox(context, { name: 'Cables', label: { method: 'qr' } });
  await deleteBoxes(context, [await seedBox(context, { name: 'Deleted' })]);
  const spaceId = await seedSpace(context, { name: 'Unit 14' });
  const locationId = await seedLocation(context, { spaceId, name: 'Left wall' });
  await seedBox(context, { locationId, name: 'Skis' });
}

async function openExport(seed) {
  const app = await renderApp({ entitlement: 'lifetime', seed });
  await pressControl('tab', 'Settings');
  await pressButtons('Export CSV');
  return app;
}

async function findSharedFile({ fileSharer }) {
  await waitFor(() => expect(fileSharer.sharedFiles).toHaveLength(1));
  const [{ bytes, ...file }] = fileSharer.sharedFiles;
  return { ...file, lines: new TextDecoder().decode(bytes).trim().split('\r\n') };
}

it('shares a CSV file with the fixed columns and one row for each live box', async () => {
  const { services } = await openExport(seedTwoSpaces);

  await pressButtons('Export 2 boxes');

  expect(await findSharedFile(services)).toEqual({
    fileName: expect.stringMatching(/^Whichbox-\d{4}-\d\d-\d\d\.csv$/),
    mimeType: 'text/csv',
    lines: [
      'space,location,shelf,name,description,notes,labelMethod,updatedAt',
      expect.stringContaining('Maple Street,Garage,Top shelf,Cables,,,qr,'),
      expect.stringContaining('Unit 14,Left wall,Top shelf,Skis,,,none,'),
    ],
  });
});

it('exports only the current Space when it is selected', async () => {
  const { services } = await openExport(seedTwoSpaces);

  await pressControl('radio', /Maple Street/);
  await pressButtons('Export 1 box');

  const { lines } = await findSharedFile(services);
  expect(lines.slice(1)).toEqual([expect.stringContaining('Cables')]);
});

it('says that a CSV carries no photos or labels', async () => {
  await openExport(seedTwoSpaces);

  expect(await screen.findByText(/A CSV carries no photos or labels/)).toBeVisible();
});

it('shows an error when the file cannot be written', async () => {
  const { services } = await openExport(seedTwoSpaces);
  services.fileStorage.failWrites();

  await pressButtons('Export 2 boxes');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t export/);
});

it('links to Boxes when there is nothing to export', async () => {
  await openExport(undefined);

  await pressButtons('Go to Boxes');

  expect(await screen.findByRole('button', { name: 'Create your first Space' })).toBeVisible();
});
