import { screen, within } from '@testing-library/react-native';
import { seedBox, seedLocation, seedSpace } from '../../factories';
import { renderApp } from '../../renderApp';
import { fillField, pressButtons, pressControl } from '../../support/controls';

const PAPERWORK = {
  name: 'Old paperwork',
  shelf: 'Shelf 2',
  notes: 'Expired passports in the folder',
};

const seedPaperwork = (context) => seedBox(context, PAPERWORK);
const enterQuery = (query) => fillField('Search boxes', query);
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
  await pressControl('tab', 'Search');
  await screen.findByRole('searchbox');
  return app;
}

it('highlights the notes field when searching "passport"', async () => {
  await openSearch(seedPaperwork);

  await enterQuery('passport');

  const result = within(await findPaperworkResult());
  expect(result.getByText('Notes')).toBeOnTheScreen();
  expect(within(result.getByText(PAPERWORK.notes)).getByTestId('search-match')).toHaveTextContent(
    'passport',
  );
  expect(result.getByText('Garage › Shelf 2')).toBeOnTheScreen();
});

it('opens Box Detail from a result', async () => {
  await openSearch(seedPaperwork);
  await enterQuery('passport');

  await pressButtons(/Old paperwork/);

  expect(await screen.findByText('Set up label')).toBeOnTheScreen();
});

it('lists near spellings under "Similar matches"', async () => {
  await openSearch(seedPaperwork);

  await enterQuery('pasport');

  expect(await findPaperworkResult()).toBeOnTheScreen();
  expect(screen.getByText('Similar matches')).toBeOnTheScreen();
});

it('shows "No boxes match" without results', async () => {
  await openSearch(seedPaperwork);

  await enterQuery('trombone');

  expect(await screen.findByText('No boxes match')).toBeOnTheScreen();
});

it('returns to the prompt when the input is cleared', async () => {
  await openSearch(seedPaperwork);
  await enterQuery('passport');
  await findPaperworkResult();

  await pressButtons('Clear search');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(screen.getByText('What are you looking for?')).toBeOnTheScreen();
});

it('links to Boxes when there is nothing to search', async () => {
  await openSearch();

  await pressButtons('Go to Boxes');

  expect(screen.getByRole('tab', { name: 'Boxes' })).toBeSelected();
});

it('narrows the results to one Space', async () => {
  await openSearch(seedTwoSpaces);
  await enterQuery('passport');
  await screen.findByText('2 boxes');

  await pressControl('radio', 'Unit 14');

  await screen.findByText('1 box');
  expect(screen.getByRole('button', { name: /Passport photos/ })).toBeOnTheScreen();
});

it('offers all Spaces when the selected one has no match', async () => {
  await openSearch(seedTwoSpaces);
  await pressControl('radio', 'Unit 14');
  await enterQuery('expired');

  await pressButtons('Search all Spaces');

  expect(await findPaperworkResult()).toBeOnTheScreen();
});

it('explains that a query is too long', async () => {
  await openSearch(seedPaperwork);

  await enterQuery('a'.repeat(101));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Shorten your search to 100 characters.',
  );
});

it('retries a failed search', async () => {
  const { services } = await openSearch(seedPaperwork);
  services.sqlConnection.setFailingStatements(/instr/);
  await enterQuery('passport');
  await screen.findByRole('button', { name: 'Retry' });
  services.sqlConnection.setFailingStatements(null);

  await pressButtons('Retry');

  expect(await findPaperworkResult()).toBeOnTheScreen();
});
