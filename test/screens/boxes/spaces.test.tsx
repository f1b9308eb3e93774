import { screen } from '@testing-library/react-native';
import { listSpaces } from '../../../src/database/spaceRepository';
import { seedBox, seedLocation, seedSpace } from '../../factories';
import { renderApp } from '../../renderApp';
import { fillField, pressButtons, pressControl } from '../../support/controls';

async function seedTwoSpaces(context) {
  await seedBox(context, { name: 'Camping gear' });
  const spaceId = await seedSpace(context, { name: 'Unit 14' });
  await seedBox(context, { name: 'Books', locationId: await seedLocation(context, { spaceId }) });
}

test('shows "Create your first Space" and no data on a fresh install', async () => {
  const { context } = await renderApp();

  expect(await screen.findByText('Create your first Space')).toBeOnTheScreen();
  expect(await listSpaces(context)).toEqual([]);
});

test('shows a new Space with its empty state', async () => {
  await renderApp();

  await pressButtons('Create your first Space');
  await fillField('Name', '  Maple Street ');
  await pressButtons('Save');

  expect(await screen.findByText('No boxes yet')).toBeOnTheScreen();
  expect(screen.getByText('Maple Street')).toBeOnTheScreen();
});

test.each([
  ['a blank name', '   ', 'Give it a name.'],
  ['a name of 61 characters', 'x'.repeat(61), 'Shorten this to 60 characters.'],
])('rejects %s', async (_description, name, expectedMessage) => {
  await renderApp();

  await pressButtons('Create your first Space');
  await fillField('Name', name);
  await pressButtons('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('renames a Space', async () => {
  await renderApp({ seed: (context) => seedSpace(context) });

  await pressButtons(/switch Space/, 'Edit Space');
  await fillField('Name', 'Oak Lane');
  await pressButtons('Save');

  expect(await screen.findByText('Oak Lane')).toBeOnTheScreen();
});

test('lists only the boxes of the chosen Space', async () => {
  await renderApp({ seed: seedTwoSpaces });

  await pressButtons(/switch Space/);
  await pressControl('radio', 'Unit 14');

  expect(await screen.findByText('Books')).toBeOnTheScreen();
  expect(screen.queryByText('Camping gear')).toBeNull();
});

test('reopens on the chosen Space', async () => {
  const { services } = await renderApp({ seed: seedTwoSpaces });
  await pressButtons(/switch Space/);
  await pressControl('radio', 'Unit 14');

  screen.unmount();
  await renderApp({ services });

  expect(await screen.findByText('Books')).toBeOnTheScreen();
});

test('names the box count before deleting a Space', async () => {
  await renderApp({
    async seed(context) {
      await seedBox(context);
      await seedBox(context);
    },
  });

  await pressButtons(/switch Space/, 'Edit Space', 'Delete Space');

  expect(screen.getByText('Delete Maple Street and its 2 boxes?')).toBeOnTheScreen();
});

test('keeps the Space when the deletion is cancelled', async () => {
  const { context } = await renderApp({ seed: (context) => seedBox(context) });

  await pressButtons(/switch Space/, 'Edit Space', 'Delete Space', 'Cancel');

  expect(await listSpaces(context)).toMatchObject([{ boxCount: 1 }]);
});

test('shows the remaining Space after a deletion', async () => {
  await renderApp({ seed: seedTwoSpaces });

  await pressButtons(/switch Space/, 'Edit Space', 'Delete Space', 'Delete');

  expect(await screen.findByText('Books')).toBeOnTheScreen();
});
