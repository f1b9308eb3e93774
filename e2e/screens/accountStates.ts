import type { Page } from '@playwright/test';
import type { FakeBackendFault } from '../../dev/fakeBackend/createFakeBackend';
import { listBoxSummaries } from '../../src/database/boxQueries';
import { respondWithRateLimit } from '../../test/support/respondWithRateLimit';
import { editBox } from '../../test/sync/support/deviceActions';
import { EMAIL } from '../../test/sync/support/testCloud';
import { createEnabledDevice, runCycles } from '../../test/sync/support/testDevice';
import { UPLOAD } from '../../test/sync/support/testTransport';
import { setDevOptions, type AppParameters } from '../support/app';
import { fillField, openTab, pressButton, pressButtons } from '../support/controls';
import {
  openBox,
  saveContents,
  signIn,
  submitEmail,
  toggleSync,
  waitUntilUpToDate,
} from '../sync/actions';
import { ROUTED_API_URL, routeToFakeBackend, type RoutedBackend } from '../sync/routedBackend';
import type { ScreenState } from './catalogue';

const LONG_EMAIL = 'wilhelmina.featherstonehaugh-cholmondeley@accounts.example.com';

type Steps = (page: Page, backend: RoutedBackend) => Promise<unknown>;

function createState(
  name: string,
  expectedText: string,
  steps: Steps,
  sample?: AppParameters['sample'],
): ScreenState {
  return {
    name,
    parameters: { entitlement: 'annual', apiUrl: ROUTED_API_URL, ...(sample && { sample }) },
    async reach({ page }) {
      await steps(page, await routeToFakeBackend(page));
      await page.getByText(expectedText).waitFor();
    },
  };
}

/** `steps` start in Settings, after the first sync. */
const createSyncedState: typeof createState = (name, expectedText, steps, sample) => {
  const syncAndRunSteps: Steps = async (page, backend) => {
    await signIn(page, backend.cloud, EMAIL);
    await waitUntilUpToDate(page);
    await steps(page, backend);
  };
  return createState(name, expectedText, syncAndRunSteps, sample);
};

function createBannerState(name: string, expectedText: string, stopSync: Steps) {
  const steps: Steps = (page, backend) =>
    stopSync(page, backend).then(() => openTab(page, 'Boxes'));
  return createSyncedState(name, expectedText, steps, 2);
}

function createFaultState(name: string, expectedText: string, fault: FakeBackendFault) {
  const steps: Steps = async (page, { cloud }) => {
    cloud.setFault(fault);
    await signIn(page, cloud, EMAIL);
    await openTab(page, 'Boxes');
  };
  return createState(name, expectedText, steps, 2);
}

const stallThirdUpload: Steps = (page, { cloud, transport }) => {
  transport.interceptOnce(UPLOAD, () => new Promise(() => {}), 2);
  return signIn(page, cloud, EMAIL);
};

const openConflictingBox: Steps = async (page, { cloud, transport }) => {
  transport.isOffline = true;
  await saveContents(page, 'Camping gear', 'Tent, stove, two sleeping bags and the new lantern');

  cloud.advanceTime(120_000);
  const tablet = await createEnabledDevice(cloud);
  await runCycles(tablet);
  const box = (await listBoxSummaries(tablet, {})).find(({ name }) => name === 'Camping gear')!;
  await editBox(tablet, box.id, { description: 'Tent, stove, one sleeping bag' });
  await runCycles(tablet);

  transport.isOffline = false;
  await pressButton(page, 'Sync now');
  await openBox(page, 'Camping gear');
};

const openConflictSheet: Steps = async (page, backend) => {
  await openConflictingBox(page, backend);
  await pressButton(page, /Edited on two devices/);
};

export const states: ScreenState[] = [
  createState('email', 'Sign in to sync', toggleSync),
  createState('email-invalid', 'Enter an email address', (page) => submitEmail(page, 'ada')),
  createState('unreachable', 'Couldn’t reach the server', (page, { transport }) => {
    transport.isOffline = true;
    return submitEmail(page, EMAIL);
  }),
  createState('rate-limited', 'Too many sign-in attempts', (page, { transport }) => {
    transport.interceptOnce('POST /auth/request', respondWithRateLimit);
    return submitEmail(page, EMAIL);
  }),
  createState('code', 'Check your email', async (page) => {
    await submitEmail(page, EMAIL);
    await fillField(page, 'Code', '482');
  }),
  createState('code-rejected', 'Code not accepted', async (page, { cloud }) => {
    await submitEmail(page, LONG_EMAIL);
    await page.getByText('Check your email').waitFor();
    cloud.advanceTime(11 * 60_000);
    await fillField(page, 'Code', '482913');
  }),
  createState('syncing', 'Uploading photos', stallThirdUpload, 'free'),
  createState('up-to-date', 'Up to date', (page, { cloud }) => signIn(page, cloud, EMAIL)),
  createSyncedState('offline', 'Offline · 1 change waiting', async (page, { transport }) => {
    transport.isOffline = true;
    await openTab(page, 'Boxes');
    await pressButtons(page, 'Create your first Space', 'Home', 'Save');
    await openTab(page, 'Settings');
    await page.context().setOffline(true);
  }),
  createSyncedState('signed-in', 'Sync is on', (page) => pressButton(page, /^Account/)),
  createSyncedState('signed-in-sync-off', 'Sync is off', async (page) => {
    await toggleSync(page);
    await pressButton(page, /^Account/);
  }),
  createSyncedState('sign-out', 'Sign out on this device?', (page) =>
    pressButtons(page, /^Account/, 'Sign out'),
  ),
  createSyncedState('delete-account', 'its cloud copy?', (page) =>
    pressButtons(page, /^Account/, 'Delete account'),
  ),
  createSyncedState('delete-cloud-copy', 'Delete your cloud copy?', (page) =>
    pressButton(page, 'Delete cloud copy'),
  ),
  createSyncedState('other-account', 'Upload and sync', async (page, { cloud }) => {
    await pressButtons(page, /^Account/, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await page.getByText('Sign in to sync').waitFor();
    await pressButton(page, 'Back');
    await signIn(page, cloud, LONG_EMAIL);
  }),
  createBannerState('sign-in-required', 'to keep syncing', (page, { cloud }) => {
    cloud.setFault('unauthorized');
    return pressButton(page, 'Sync now');
  }),
  createBannerState('pro-ended', 'sync resumes with Pro', (page) =>
    setDevOptions(page, { entitlement: 'expired' }),
  ),
  createBannerState('payment-failed', 'View plan', (page) =>
    setDevOptions(page, { entitlement: 'gracePeriod' }),
  ),
  createBannerState('cloud-copy-deleted', 'deleted or reset', (page) =>
    pressButtons(page, 'Delete cloud copy', 'Delete'),
  ),
  createFaultState('purchase-unconfirmed', 'couldn’t confirm your Pro purchase', 'forbidden'),
  createFaultState('storage-full', 'Your cloud storage is full', 'storageFull'),
  createSyncedState('conflict-notice', 'Edited on two devices', openConflictingBox, 'free'),
  createSyncedState('conflict-sheet', 'Compare versions', openConflictSheet, 'free'),
];
