import { screen } from '@testing-library/react-native';
import { seedBox, seedLocation, seedSpace } from '../../factories';
import { renderApp } from '../../renderApp';
import { fillField, pressButtons, pressControl } from '../../support/controls';

async function seedTwoLocations(context) {
  await seedBox(context, { name: 'Camping gear' });
  await seedBox(context, { name: 'Cables' });
  await seedBox(context, {
    name: 'Books',
    locationId: await seedLocation(context, { name: 'Attic' }),
  });
}

test('lists a new Location with its note', async () => {
  await renderApp({ seed: (context) => seedSpace(context) });

  await pressButtons('Add Location');
  await fillField('Name', 'Loft');
  await fillField('Note', 'Use the long ladder');
  await pressButtons('Save');

  expect(await screen.findByRole('heading', { name: 'Loft' })).toBeOnTheScreen();
  expect(screen.getByText('Use the long ladder')).toBeOnTheScreen();
});

test('shows the box count of each Location', async () => {
  await renderApp({ seed: seedTwoLocations });

  expect(await screen.findByRole('radio', { name: 'Garage 2' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Attic 1' })).toBeOnTheScreen();
});

test('filters the list by Location', async () => {
  await renderApp({ seed: seedTwoLocations });

  await pressControl('radio', 'Attic 1');

  expect(await screen.findByText('Books')).toBeOnTheScreen();
  expect(screen.queryByText('Cables')).toBeNull();
});

test('blocks deleting a Location that holds boxes', async () => {
  await renderApp({ seed: seedTwoLocations });

  await pressButtons('Options for Garage', 'Edit Location');

  expect(await screen.findByRole('button', { name: 'Delete Location' })).toBeDisabled();
  expect(screen.getByText(/first move or delete its 2 boxes/)).toBeOnTheScreen();
});

test('deletes an empty Location', async () => {
  await renderApp({ seed: (context) => seedLocation(context) });

  await pressButtons('Options for Garage', 'Edit Location', 'Delete Location', 'Delete');

  expect(await screen.findByText('No boxes yet')).toBeOnTheScreen();
});

test('asks before discarding an edited Location', async () => {
  await renderApp({ seed: (context) => seedLocation(context) });

  await pressButtons('Options for Garage', 'Edit Location');
  await fillField('Note', 'Key under the mat');
  await pressButtons('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('reloads the list on Retry after a failed read', async () => {
  const { services } = await renderApp({ seed: seedTwoLocations });
  await screen.findByText('Books');
  services.sqlConnection.setFailingStatements(/^select/);
  await pressControl('radio', 'Attic 1');
  await screen.findByText('Couldn’t load your boxes');

  services.sqlConnection.setFailingStatements(null);
  await pressButtons('Retry');

  expect(await screen.findByText('Books')).toBeOnTheScreen();
});
