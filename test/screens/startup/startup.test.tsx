import { screen } from '@testing-library/react-native';
import { seedBox } from '../../factories';
import { addFakeImage } from '../../fakes/imageEncoder';
import { launchApp } from '../../renderApp';
import { pressButtons } from '../../support/controls';

afterEach(() => jest.restoreAllMocks());

test('opens the stored boxes on Retry after the database failed to open', async () => {
  const { services } = await launchApp({
    async seed(context, { sqlConnection }) {
      await seedBox(context);
      sqlConnection.setFailingStatements(/./);
    },
  });
  await screen.findByText('Couldn’t open your boxes');

  services.sqlConnection.setFailingStatements(null);
  await pressButtons('Retry');

  expect(await screen.findByText('Camping gear')).toBeOnTheScreen();
});

test('restarts after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { seeded: failingGetUri } = await launchApp({
    async seed(context, { fileStorage }) {
      await seedBox(context, { photos: [{ uri: addFakeImage(fileStorage) }] });
      return jest.spyOn(fileStorage, 'getUri').mockImplementation(() => {
        throw new Error('Simulated rendering error');
      });
    },
  });
  await screen.findByText('Something went wrong');

  failingGetUri.mockRestore();
  await pressButtons('Restart');

  expect(await screen.findByText('Camping gear')).toBeOnTheScreen();
});
