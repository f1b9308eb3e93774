import type { Page } from '@playwright/test';
import { buildCsvFile, chooseImportFile, openCsvScreen } from '../csv/actions';
import { setDevOptions } from '../support/app';
import { pressButton } from '../support/controls';
import type { ScreenState } from './catalogue';
import { PRO_EMPTY, PRO_FIVE_BOXES, PRO_HOME } from './parameters';

const MIXED_FILE = `Box,Room,Shelf,Contents,Weight
Kitchen 1,Garage,Rack A,"Pans, mugs, kettle",9
Kitchen 2,Garage,Rack A,"Plates, bowls, cutlery tray",12
,Garage,Rack A,Lamp,2
Books,Study,Floor,Novels and cookbooks,18
Cables,Study,Desk,Printer cable,1
Linen,Attic,Shelf 1,"Towels, sheets",5`;
const LONG_NAME = 'Weihnachtsbaumschmuck und Lichterketten für das Wohnzimmer 2';
const LONGEST_FILE = `space,location,shelf,name,description
${LONG_NAME},${LONG_NAME},Top,${LONG_NAME},${'Lights and baubles. '.repeat(100)}
Home,Hall,${LONG_NAME},${LONG_NAME}0,
${'Home,Hall,Top,Books,\n'.repeat(10_000)}`;

async function openPreview(page: Page, contents: string, fileName?: string) {
  await chooseImportFile(page, buildCsvFile(contents, fileName));
  await page.getByRole('button', { name: 'Change', exact: true }).waitFor();
}

function buildExportState(name: string, storage: 'full' | 'unresponsive'): ScreenState {
  return {
    name,
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await openCsvScreen(page, 'Export CSV');
      await setDevOptions(page, { storage });
      await pressButton(page, 'Export 5 boxes');
      await page.getByRole(storage === 'full' ? 'alert' : 'progressbar').waitFor();
    },
  };
}

function buildWriteState(name: string, storage: 'full' | 'unresponsive'): ScreenState {
  return {
    name,
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await openPreview(page, MIXED_FILE);
      await setDevOptions(page, { storage });
      await pressButton(page, 'Import 5 boxes');
      await page.getByRole(storage === 'full' ? 'alert' : 'progressbar').waitFor();
      await page.getByText('Show 1 more').scrollIntoViewIfNeeded();
    },
  };
}

function buildProblemState(name: string, file: ReturnType<typeof buildCsvFile>): ScreenState {
  return {
    name,
    parameters: PRO_EMPTY,
    async reach({ page }) {
      await chooseImportFile(page, file);
      await page.getByRole('button', { name: 'Choose another file' }).waitFor();
    },
  };
}

export const states: ScreenState[] = [
  {
    name: 'export',
    parameters: PRO_HOME,
    reach: ({ page }) => openCsvScreen(page, 'Export CSV'),
  },
  {
    name: 'export-empty',
    parameters: PRO_EMPTY,
    reach: ({ page }) => openCsvScreen(page, 'Export CSV'),
  },
  buildExportState('export-progress', 'unresponsive'),
  buildExportState('export-error', 'full'),
  { name: 'import', parameters: PRO_EMPTY, reach: ({ page }) => openCsvScreen(page, 'Import CSV') },
  {
    name: 'import-reading',
    parameters: PRO_EMPTY,
    async reach({ page }) {
      await page.getByText('Create your first Space').waitFor();
      await setDevOptions(page, { storage: 'unresponsive' });
      await chooseImportFile(page, buildCsvFile(MIXED_FILE));
      await page.getByText('Getting ready').waitFor();
    },
  },
  {
    name: 'import-preview',
    parameters: PRO_FIVE_BOXES,
    reach: ({ page }) => openPreview(page, MIXED_FILE),
  },
  {
    name: 'import-destination',
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await openPreview(page, 'Name\nKitchen 1\nKitchen 2\n');
      await pressButton(page, 'Import 2 boxes');
      await page.getByText('Say which shelf').waitFor();
    },
  },
  {
    name: 'import-longest',
    parameters: PRO_EMPTY,
    reach: ({ page }) => openPreview(page, LONGEST_FILE, `${LONG_NAME}.csv`),
  },
  {
    name: 'import-nothing-new',
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await openCsvScreen(page, 'Export CSV');
      const download = page.waitForEvent('download');
      await pressButton(page, 'Export 5 boxes');
      const chunks = await (await (await download).createReadStream()).toArray();
      await pressButton(page, 'Back');
      await openPreview(page, Buffer.concat(chunks).toString(), 'Whichbox-2027-01-08.csv');
    },
  },
  buildWriteState('import-progress', 'unresponsive'),
  buildWriteState('import-write-error', 'full'),
  {
    name: 'import-success',
    parameters: PRO_FIVE_BOXES,
    async reach({ page }) {
      await openPreview(page, MIXED_FILE);
      await pressButton(page, 'Import 5 boxes');
      await page.getByText('5 boxes imported').waitFor();
    },
  },
  buildProblemState('import-encoding', buildCsvFile(Buffer.from('name\nKüche', 'latin1'))),
  buildProblemState('import-no-name-column', buildCsvFile('Room,Contents\nGarage,Saw')),
];
