import { screen } from '@testing-library/react-native';
import { listBoxSummaries } from '../../../src/database/boxQueries';
import { seedBox } from '../../factories';
import { renderApp } from '../../renderApp';
import { fillField, pressButtons, pressControl } from '../../support/controls';

const COMPLETE_FILE = 'space,location,shelf,name\nUnit 14,Left wall,Top,Skis\n';

const seedCables = (context) => seedBox(context, { name: 'Cables' });

async function chooseFile(contents, seed?) {
  const app = await renderApp({ entitlement: 'lifetime', seed });
  app.services.documentPicker.queueDocument('Move.csv', contents);
  await pressControl('tab', 'Settings');
  await pressButtons('Import CSV', 'Choose a CSV file');
  return app;
}

/** Awaits `beforeInsert` ahead of every statement that inserts boxes. */
function interceptBoxInserts({ sqlConnection }, beforeInsert) {
  const { execute } = sqlConnection;
  jest.spyOn(sqlConnection, 'execute').mockImplementation(async (sql, params) => {
    if (sql.startsWith('insert into "boxes"')) await beforeInsert();
    return execute(sql, params);
  });
}

describe('preview', () => {
  it('shows new, existing and invalid rows without writing', async () => {
    const { context } = await chooseFile(
      'Box,Room\nCables,Garage\n\n,Attic\nSkis,Shed',
      seedCables,
    );

    expect(await screen.findByLabelText('New: 1, Already here: 1, Left out: 1')).toBeVisible();
    for (const text of ['Row 4', 'The name is missing.', 'Skis', 'Shed']) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(await listBoxSummaries(context, {})).toHaveLength(1);
  });

  it('lists the ignored columns', async () => {
    await chooseFile('Box,Weight,Value\nSkis,4,200\n');

    expect(await screen.findByText(/Columns not imported: Weight, Value\./)).toBeVisible();
  });

  it('states that a CSV carries no photos or labels', async () => {
    await chooseFile(COMPLETE_FILE);
    await screen.findByRole('button', { name: 'Import 1 box' });

    expect(screen.getByText(/A CSV carries no photos or labels/)).toBeVisible();
  });

  it('counts the item rows that it merges', async () => {
    await chooseFile('Box,Item\nKitchen,Pans\nKitchen,Mugs\nKitchen,Kettle\n');

    expect(await screen.findByText(/^2 rows list more contents/)).toBeVisible();
  });

  it('offers no import when every row exists', async () => {
    await chooseFile('name\nCables\n', seedCables);

    expect(await screen.findByText('This file has no new boxes to add.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  it('stays when the choice of another file is cancelled', async () => {
    await chooseFile(COMPLETE_FILE);

    await pressButtons('Change');

    expect(screen.getByRole('button', { name: 'Import 1 box' })).toBeVisible();
  });
});

describe('default destination', () => {
  it('imports a list of names on an empty device', async () => {
    const { context } = await chooseFile('name\nSkis\n');

    await fillField('Space', 'Home');
    await fillField('Location', 'Hall');
    await pressButtons('Floor', 'Import 1 box');

    await screen.findByText('1 box imported');
    expect(await listBoxSummaries(context, {})).toMatchObject([
      { name: 'Skis', spaceName: 'Home', locationName: 'Hall', shelf: 'Floor' },
    ]);
  });

  it('requires a shelf for rows without one', async () => {
    const { context } = await chooseFile('name,room\nSkis,Garage\n', seedCables);

    await pressButtons('Import 1 box');

    expect(await screen.findByText('Say which shelf this box is on.')).toBeVisible();
    expect(await listBoxSummaries(context, {})).toHaveLength(1);
  });
});

describe('writing', () => {
  it('opens the Space of the imported boxes afterwards', async () => {
    await chooseFile(COMPLETE_FILE, seedCables);

    await pressButtons('Import 1 box', 'Go to Boxes');

    expect(await screen.findByRole('button', { name: /Skis/ })).toBeOnTheScreen();
  });

  it('shows the progress of a long import', async () => {
    const { services } = await chooseFile(COMPLETE_FILE + 'Unit 14,Hall,Top,Books\n'.repeat(500));
    const blockSecondBatch = jest.fn(() => new Promise(() => {})).mockResolvedValueOnce(undefined);
    interceptBoxInserts(services, blockSecondBatch);

    await pressButtons('Import 501 boxes');

    expect(await screen.findByRole('progressbar', { name: 'Adding box 500 of 501' })).toBeVisible();
  });

  it('reports a failed write and succeeds on the next attempt', async () => {
    const { services } = await chooseFile(COMPLETE_FILE);
    interceptBoxInserts(services, jest.fn().mockRejectedValueOnce(new Error('disk is full')));

    await pressButtons('Import 1 box');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save/);
    await pressButtons('Import 1 box');

    expect(await screen.findByText('1 box imported')).toBeVisible();
  });
});

it.each([
  ['another encoding', Buffer.from('name\nMünchen', 'latin1'), /encoding.*save it as “CSV UTF-8”/],
  ['broken quoting', 'name\nA\n"B\n', /A cell in row 3 starts with a quotation mark/],
  ['an ambiguous header', 'Box,Room,Area\nA,B,C\n', /whether to use “Room” or “Area”/],
])('names the cause for a file with %s', async (_description, contents, expectedMessage) => {
  await chooseFile(contents);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});
