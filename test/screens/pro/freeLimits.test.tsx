import { act, fireEvent, screen } from '@testing-library/react-native';
import { getRecordCounts } from '../../../src/database/recordCounts';
import { seedBox, seedLocation, seedSpace } from '../../factories';
import { renderApp } from '../../renderApp';
import { fillField, pressButtons, pressControl } from '../../support/controls';

const BOX_LIMIT_HEADLINE = 'Room for every box';

function listBoxNames(prefix, boxCount) {
  return Array.from({ length: boxCount }, (_, index) => `${prefix} ${index + 1}`);
}

async function seedSpaceWithBoxes(context, spaceName, boxNames) {
  const spaceId = await seedSpace(context, { name: spaceName });
  const locationId = await seedLocation(context, { spaceId });
  for (const name of boxNames) await seedBox(context, { locationId, name });
}

function renderWithBoxes(boxCount, entitlement = 'free') {
  const seed = (context) => seedSpaceWithBoxes(context, 'Home', listBoxNames('Books', boxCount));
  return renderApp({ entitlement, seed });
}

async function enterNewBox() {
  await pressButtons('Add Box');
  await fillField('Name', 'Ski boots');
  await fillField('Shelf', 'Rack B');
}

describe('box limit', () => {
  it('opens the Paywall instead of creating a sixth box', async () => {
    const { context } = await renderWithBoxes(5);

    await pressButtons('Add Box');
    expect(await screen.findByText(BOX_LIMIT_HEADLINE)).toBeOnTheScreen();

    await pressButtons('Close');
    expect(screen.queryByText('New box')).toBeNull();
    expect(await getRecordCounts(context)).toMatchObject({ boxCount: 5 });
  });

  it('continues to the Box Editor after a purchase', async () => {
    await renderWithBoxes(5);
    await pressButtons('Add Box');

    await pressButtons('Buy Annual', 'Continue');

    expect(await screen.findByText('New box')).toBeOnTheScreen();
  });

  it('saves the draft after a purchase that Save required', async () => {
    const { context } = await renderWithBoxes(4);
    await enterNewBox();
    await seedBox(context);
    await pressButtons('Save');

    await pressButtons('Buy Annual', 'Continue');

    expect(await screen.findByRole('heading', { name: 'Ski boots' })).toBeOnTheScreen();
    expect(screen.getByText(/Garage › Rack B/)).toBeOnTheScreen();
  });

  it('keeps the draft when the Paywall closes without a purchase', async () => {
    const { context } = await renderWithBoxes(4);
    await enterNewBox();
    await seedBox(context);
    await pressButtons('Save');
    await screen.findByText(BOX_LIMIT_HEADLINE);

    await pressButtons('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ski boots');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('creates only the fifth box from two simultaneous saves', async () => {
    const { context } = await renderWithBoxes(4);
    await enterNewBox();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByRole('heading', { name: 'Ski boots' });
    expect(await getRecordCounts(context)).toMatchObject({ boxCount: 5 });
  });
});

it('opens the Paywall for a second Space', async () => {
  await renderWithBoxes(1);

  await pressButtons(/switch Space/, /New Space/);

  expect(await screen.findByText('A Space for every place')).toBeOnTheScreen();
});

describe('free box usage', () => {
  it('shows how many free boxes are used', async () => {
    await renderWithBoxes(3);

    expect(await screen.findByText('3 of 5 free boxes used')).toBeOnTheScreen();
  });

  it('is hidden for Pro', async () => {
    await renderWithBoxes(3, 'lifetime');

    await screen.findByText('Books 1');
    expect(screen.queryByText(/free boxes used/)).toBeNull();
  });
});

describe('after Pro expires with 2 Spaces and 12 boxes', () => {
  const BOX_NAMES_BY_SPACE = { Home: listBoxNames('Books', 6), Office: listBoxNames('Files', 6) };

  async function relaunchAfterExpiry() {
    const { services } = await renderApp({
      entitlement: 'annual',
      async seed(context) {
        await seedSpaceWithBoxes(context, 'Home', BOX_NAMES_BY_SPACE.Home);
        await seedSpaceWithBoxes(context, 'Office', BOX_NAMES_BY_SPACE.Office);
      },
    });
    screen.unmount();
    return renderApp({ services, entitlement: 'expired' });
  }

  async function switchSpace(spaceName) {
    await pressButtons(/switch Space/);
    await pressControl('radio', new RegExp(spaceName));
  }

  it.each(Object.entries(BOX_NAMES_BY_SPACE))(
    'opens and edits every box in %s',
    async (spaceName, boxNames) => {
      await relaunchAfterExpiry();
      await switchSpace(spaceName);

      for (const boxName of boxNames) {
        await pressButtons(new RegExp(boxName), 'Edit');
        await fillField('Notes', 'Checked in May');
        await pressButtons('Save');

        expect(await screen.findByText('Checked in May')).toBeOnTheScreen();
        await pressButtons('Back');
      }
    },
  );

  it('opens the Paywall on Add Box', async () => {
    await relaunchAfterExpiry();

    await pressButtons('Add Box');

    expect(await screen.findByText(BOX_LIMIT_HEADLINE)).toBeOnTheScreen();
  });
});
