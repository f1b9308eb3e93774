import { screen } from '@testing-library/react-native';
import { listBoxSummaries } from '../../../src/database/boxQueries';
import { seedBox, seedLocation } from '../../factories';
import { renderApp } from '../../renderApp';
import { fillField, pressButtons, pressControl } from '../../support/controls';

async function openBoxDetail(overrides = {}) {
  const app = await renderApp({
    async seed(context) {
      await seedBox(context, overrides);
      await seedLocation(context, { name: 'Attic' });
    },
  });
  await pressButtons(/^Camping gear/);
  await screen.findByText('Garage › Top shelf');
  return app;
}

test('shows the contents and notes', async () => {
  await openBoxDetail({ description: 'Tent, stove', notes: 'Gas canister is empty' });

  expect(screen.getByText('Tent, stove')).toBeOnTheScreen();
  expect(screen.getByText('Gas canister is empty')).toBeOnTheScreen();
});

test('shows the registered label instead of the "Set up label" prompt', async () => {
  await openBoxDetail({ label: { method: 'text', text: 'CAMP 1' } });

  expect(screen.getByText('“CAMP 1”')).toBeOnTheScreen();
  expect(screen.queryByText('Set up label')).toBeNull();
});

test('moves the box to another Location and shelf', async () => {
  await openBoxDetail();

  await pressButtons('Move');
  await pressControl('radio', 'Attic');
  await fillField('New shelf', 'By the window');
  await pressButtons('Move here');

  expect(await screen.findByText('Attic › By the window')).toBeOnTheScreen();
});

test('deletes the box after confirmation', async () => {
  await openBoxDetail();

  await pressButtons('Delete box', 'Delete');

  expect(await screen.findByRole('radio', { name: 'All 0' })).toBeOnTheScreen();
});

test('keeps the box when the deletion is cancelled', async () => {
  const { context } = await openBoxDetail();

  await pressButtons('Delete box', 'Cancel');

  expect(await listBoxSummaries(context, {})).toHaveLength(1);
});

test('reports a failed deletion', async () => {
  const { services } = await openBoxDetail();
  services.sqlConnection.setFailingStatements(/^update/);

  await pressButtons('Delete box', 'Delete');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
});
