import { fireEvent, screen } from '@testing-library/react-native';
import { deleteBoxes } from '../../../src/database/boxDeletion';
import { listBoxSummaries } from '../../../src/database/boxQueries';
import { seedBox, seedSpace } from '../../factories';
import { renderApp } from '../../renderApp';
import { fillField, pressButtons } from '../../support/controls';
import { openNewBox } from './openNewBox';

describe('a new box', () => {
  test('opens Box Detail with the "Set up label" prompt after Save', async () => {
    await openNewBox();

    await pressButtons('Save');

    expect(await screen.findByText('Set up label')).toBeOnTheScreen();
    expect(screen.getByText('Garage › Top shelf')).toBeOnTheScreen();
  });

  test('appears in the list after going back', async () => {
    await openNewBox();

    await pressButtons('Save');
    await screen.findByText('Set up label');
    await pressButtons('Back');

    expect(
      await screen.findByRole('button', { name: 'Kitchen 3, Top shelf, No label' }),
    ).toBeOnTheScreen();
  });

  test('shows an error beside each missing required field', async () => {
    await renderApp({ seed: (context) => seedSpace(context) });

    await pressButtons('Add Box', 'Save');

    const alerts = await screen.findAllByRole('alert');
    expect(alerts.map((alert) => alert.props.children)).toEqual([
      'Give it a name.',
      'Choose where this box is kept.',
      'Say which shelf this box is on.',
    ]);
  });

  test('opens the Location picker when Save finds only the Location missing', async () => {
    await renderApp({ seed: (context) => seedSpace(context) });
    await pressButtons('Add Box');
    await fillField('Name', 'Kitchen 3');
    await fillField('Shelf', 'Top shelf');

    await pressButtons('Save');

    expect(await screen.findByRole('heading', { name: 'New Location' })).toBeOnTheScreen();
  });

  test('creates the first Location without leaving the editor', async () => {
    await renderApp({ seed: (context) => seedSpace(context) });

    await pressButtons('Add Box', /^Location/);
    await fillField('Location name', 'Loft');
    await pressButtons('Create Location');

    expect(await screen.findByRole('button', { name: 'Location, Loft' })).toBeOnTheScreen();
  });

  test('suggests the shelves used in the Location', async () => {
    await renderApp({ seed: (context) => seedBox(context, { shelf: 'Rack B' }) });

    await pressButtons('Options for Garage', 'Add a box here');
    await screen.findByText('New box');
    await pressButtons('Rack B');

    expect(screen.getByLabelText('Shelf')).toHaveDisplayValue('Rack B');
  });

  test('is saved once by a double tap', async () => {
    const { context } = await openNewBox();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Set up label');
    expect(await listBoxSummaries(context, {})).toHaveLength(1);
  });

  test('keeps the input and shows an error when the write fails', async () => {
    const { services } = await openNewBox();
    services.sqlConnection.setFailingStatements(/^insert/);

    await pressButtons('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kitchen 3');
  });

  test('keeps the input when the user declines to discard it', async () => {
    await openNewBox();

    await pressButtons('Close', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kitchen 3');
  });
});

describe('Save and add another', () => {
  test('needs only the contents and one tap for the next box', async () => {
    const { context } = await openNewBox();
    await pressButtons('Save and add another');
    await screen.findByText('Saved Kitchen 3');

    await fillField('Contents', 'Mugs');
    await pressButtons('Save and add another');

    await screen.findByText('Saved Kitchen 4');
    const [, secondBox] = await listBoxSummaries(context, {});
    expect(secondBox).toMatchObject({
      name: 'Kitchen 4',
      description: 'Mugs',
      locationName: 'Garage',
      shelf: 'Top shelf',
    });
  });

  test('clears the contents and photos of the saved box', async () => {
    await openNewBox();
    await fillField('Contents', 'Plates');

    await pressButtons('Camera', 'Save and add another');

    expect(await screen.findByText('0 / 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Contents')).toHaveDisplayValue('');
  });

  test('ignores a second tap that follows a completed save at once', async () => {
    const { context } = await openNewBox({ getCurrentTime: () => 1_800_000_000_000 });

    await pressButtons('Save and add another');
    await screen.findByText('Saved Kitchen 3');
    await pressButtons('Save and add another');

    expect(await listBoxSummaries(context, {})).toHaveLength(1);
  });

  test('closes without confirmation while the next box is unedited', async () => {
    await openNewBox();
    await pressButtons('Save and add another');
    await screen.findByText('Saved Kitchen 3');

    await pressButtons('Close');

    expect(await screen.findByRole('button', { name: 'Add Box' })).toBeOnTheScreen();
  });
});

describe('an existing box', () => {
  test('shows the edit on Box Detail', async () => {
    await renderApp({ seed: (context) => seedBox(context) });

    await pressButtons(/^Camping gear/, 'Edit');
    await fillField('Notes', 'Gas canister is empty');
    await pressButtons('Save');

    expect(await screen.findByText('Gas canister is empty')).toBeOnTheScreen();
  });

  test('is saved as a new box if it was deleted while the editor was open', async () => {
    const { context, seeded: boxId } = await renderApp({ seed: (context) => seedBox(context) });
    await pressButtons(/^Camping gear/, 'Edit');
    await fillField('Contents', 'Tent');
    await deleteBoxes(context, [boxId]);
    // Creating a Location refreshes the record queries, as an incoming sync does.
    await pressButtons(/^Location/, 'New Location', 'Attic', 'Create Location');
    await screen.findByText(/deleted on another device/);

    await pressButtons('Save');

    await screen.findByText('Set up label');
    expect(await listBoxSummaries(context, {})).toMatchObject([{ description: 'Tent' }]);
  });
});
