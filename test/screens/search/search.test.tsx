import { fireEvent, screen, within } from '@testing-library/react-native';
import { seedBox, seedLocation, seedSpace } from '../../factories';
import { renderApp } from '../../renderApp';

const PAPERWORK = {
  name: 'Old paperwork',
  shelf: 'Shelf 2',
  notes: 'Expired passports in the folder',
};

const seedPaperwork = (context) => seedBox(context, PAPERWORK);
const enterQuery = (query) => fireEvent.changeText(screen.getByRole('searchbox'), query);
const findPaperworkResult = () => screen.findByRole('button', { name: /Old paperwork/ });

async function seedTwoSpaces(context) {
  await seedPaperwork(context);
  const spaceId = await seedSpace(context, { name: 'Unit 14' });
  await seedBox(context, {
    name: 'Passport photos',
    locationId: await seedLocation(context, { spaceId }),
  });
}

async function openSearch(seed) {
  const app = await renderApp({ seed });
  await app.user.press(screen.getByRole('tab', { name: 'Search' }));
  await screen.findByRole('searchbox');
  return app;
}

it('highlights the notes field when searching "passport"', async () => {
  await openSearch(seedPaperwork);

  enterQuery('passport');

  const result = within(await findPaperworkResult());
  expect(result.getByText('Notes')).toBeOnTheScreen();
  expect(within(result.getByText(PAPERWORK.notes)).getByTestId('search-match')).toHaveTextContent(
    'passport',
  );
  expect(result.getByText('Garage › Shelf 2')).toBeOnTheScreen();
});

it('opens Box Detail from a result', async () => {
  const { user } = await openSearch(seedPaperwork);
  enterQuery('passport');

  await user.press(await findPaperworkResult());

  expect(await screen.findByText('Set up label')).toBeOnTheScreen();
});

it('lists near spellings under "Similar matches"', async () => {
  await openSearch(seedPaperwork);

  enterQuery('pasport');

  expect(await findPaperworkResult()).toBeOnTheScreen();
  expect(screen.getByText('Similar matches')).toBeOnTheScreen();
});

it('shows "No boxes match" without results', async () => {
  await openSearch(seedPaperwork);

  enterQuery('trombone');

  expect(await screen.findByText('No boxes match')).toBeOnTheScreen();
});

it('returns to the prompt when the input is cleared', async () => {
  const { user } = await openSearch(seedPaperwork);
  enterQuery('passport');
  await findPaperworkResult();

  await user.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(screen.getByText('What are you looking for?')).toBeOnTheScreen();
});

it('leads to Boxes when there is nothing to search', async () => {
  const { user } = await openSearch();

  await user.press(await screen.findByRole('button', { name: 'Go to Boxes' }));

  expect(screen.getByRole('tab', { name: 'Boxes' })).toBeSelected();
});

it('narrows the results to one Space', async () => {
  const { user } = await openSearch(seedTwoSpaces);
  enterQuery('passport');
  await screen.findByText('2 boxes');

  await user.press(screen.getByRole('radio', { name: 'Unit 14' }));

  await screen.findByText('1 box');
  expect(screen.getByRole('button', { name: /Passport photos/ })).toBeOnTheScreen();
});

it('offers all Spaces when the selected one has no match', async () => {
  const { user } = await openSearch(seedTwoSpaces);
  await user.press(await screen.findByRole('radio', { name: 'Unit 14' }));
  enterQuery('expired');

  await user.press(await screen.findByRole('button', { name: 'Search all Spaces' }));

  expect(await findPaperworkResult()).toBeOnTheScreen();
});

it('explains that a query is too long', async () => {
  await openSearch(seedPaperwork);

  enterQuery('a'.repeat(101));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Shorten your search to 100 characters.',
  );
});

it('retries a failed search', async () => {
  const { user, services } = await openSearch(seedPaperwork);
  services.sqlConnection.setFailingStatements(/instr/);
  enterQuery('passport');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  services.sqlConnection.setFailingStatements(null);

  await user.press(retryButton);

  expect(await findPaperworkResult()).toBeOnTheScreen();
});
