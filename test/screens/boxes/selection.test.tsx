import { screen, userEvent } from '@testing-library/react-native';
import { listBoxSummaries } from '../../../src/database/boxQueries';
import { seedBox, seedLocation, seedSpace } from '../../factories';
import { renderApp } from '../../renderApp';
import { pressButtons, pressControl } from '../../support/controls';

/** Seeds `boxCount` boxes in Garage, and returns the id of a Location in a second Space. */
function renderBoxes(boxCount) {
  return renderApp({
    entitlement: 'lifetime',
    async seed(context) {
      for (let boxNumber = 1; boxNumber <= boxCount; boxNumber++) {
        await seedBox(context, { name: `Kitchen ${boxNumber}` });
      }
      await seedLocation(context, { name: 'Attic' });
      const spaceId = await seedSpace(context, { name: 'New flat' });
      return seedLocation(context, { spaceId, name: 'Cellar' });
    },
  });
}

test('selects a box on a long press', async () => {
  await renderBoxes(2);

  await userEvent.longPress(await screen.findByRole('button', { name: /^Kitchen 2/ }));

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Kitchen 2/);
});

test('deselects a box on a second tap', async () => {
  await renderBoxes(2);

  await pressButtons('Select boxes', 'Select all');
  await pressControl('checkbox', /^Kitchen 2/);

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('disables the bulk actions while nothing is selected', async () => {
  await renderBoxes(2);

  await pressButtons('Select boxes');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('clears the selection when the Location filter changes', async () => {
  await renderBoxes(2);

  await pressButtons('Select boxes', 'Select all');
  await pressControl('radio', 'Attic 0');

  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});

test('moves 80 boxes to another Space in five taps', async () => {
  const { context, seeded: locationId } = await renderBoxes(80);

  await pressButtons('Select boxes', 'Select all', 'Move');
  await pressControl('radio', 'Cellar');
  await pressButtons('Move here');

  await screen.findByText('Moved 80 boxes to Cellar');
  expect(await listBoxSummaries(context, { locationId })).toHaveLength(80);
});

test('deletes only the selected boxes after confirmation', async () => {
  const { context } = await renderBoxes(3);
  await pressButtons('Select boxes');
  await pressControl('checkbox', /^Kitchen 1/);
  await pressControl('checkbox', /^Kitchen 3/);

  await pressButtons('Delete');
  await screen.findByText('Delete 2 boxes?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

  await screen.findByText('2 boxes deleted');
  expect(await listBoxSummaries(context, {})).toMatchObject([{ name: 'Kitchen 2' }]);
});

test('opens Print labels for the selected boxes', async () => {
  await renderBoxes(3);

  await pressButtons('Select boxes', 'Select all', 'Print labels');

  expect(await screen.findByText(/3 labels/)).toBeOnTheScreen();
});
