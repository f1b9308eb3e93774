import { act, screen } from '@testing-library/react-native';
import { seedBox } from '../../factories';
import { pressButtons, pressControl } from '../../support/controls';
import { PUSH, runBeforeRequest } from '../../sync/support/testTransport';
import {
  openSettings,
  openSyncedSettings,
  saveContents,
  signIn,
  submitCode,
  toggleSync,
} from './support';

async function syncAndOpenBoxes() {
  await pressButtons('Sync now');
  await pressControl('tab', 'Boxes');
}

describe('toggle', () => {
  test('leads a free user through the Paywall and sign-in to their boxes', async () => {
    const { cloud } = await openSettings({ entitlement: 'free' });

    await toggleSync(true);
    await screen.findByText('$14.99');
    await pressButtons('Buy Annual', 'Continue');
    await signIn(cloud);
    await pressControl('tab', 'Boxes');

    expect(await screen.findByText('Camping gear')).toBeOnTheScreen();
  });

  test('stays off when the server is unreachable', async () => {
    const { transport } = await openSettings({ session: 'signedIn' });
    transport.isOffline = true;

    await toggleSync(true);

    expect(await screen.findByText(/^Couldn’t reach the server/)).toBeOnTheScreen();
    expect(await screen.findByText('Off')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('counts the pending changes while offline', async () => {
    const { setConnected } = await openSyncedSettings();
    await setConnected(false);

    await saveContents('Tent, stove');

    expect(await screen.findByText('Offline · 1 change waiting')).toBeOnTheScreen();
  });

  test('shows progress until a push completes', async () => {
    const { context, transport } = await openSyncedSettings();
    let releasePush;
    const release = new Promise((resolve) => (releasePush = resolve));
    transport.interceptOnce(
      PUSH,
      runBeforeRequest(() => release),
    );
    await seedBox(context, { name: 'Cables' });
    await seedBox(context, { name: 'Books' });

    await pressButtons('Sync now');
    expect(await screen.findByText('Sending changes · 0 of 2')).toBeOnTheScreen();

    releasePush();
    expect(await screen.findByText(/^Up to date/)).toBeOnTheScreen();
  });

  test.each([
    ['unreachable', 'Can’t reach the server'],
    ['serverError', 'Server problem, will retry'],
    ['unauthorized', 'Paused · sign in again'],
    ['forbidden', 'Off · Pro not confirmed'],
    ['storageFull', 'Cloud storage is full'],
  ])('describes the fault %s as "%s"', async (fault, expectedStatus) => {
    const { cloud, context } = await openSyncedSettings();
    await seedBox(context, { name: 'Cables' });
    cloud.setFault(fault);

    await pressButtons('Sync now');

    expect(await screen.findByText(expectedStatus, { exact: false })).toBeOnTheScreen();
  });

  test.each([
    ['expired', 'Paused since Pro ended'],
    ['gracePeriod', 'Paused until Pro renews'],
  ])('pauses for the entitlement %s until Pro returns', async (entitlement, expectedStatus) => {
    const { services, transport } = await openSettings({ entitlement, session: 'syncEnabled' });
    await screen.findByText(expectedStatus);
    expect(transport.routes).toEqual([]);

    await act(async () => services.billing.setScenario('lifetime'));

    expect(await screen.findByText(/^Up to date/)).toBeOnTheScreen();
  });
});

describe('banner on Boxes', () => {
  test('resumes sync through a new sign-in after a 401', async () => {
    const { cloud } = await openSyncedSettings();
    cloud.setFault('unauthorized');
    await syncAndOpenBoxes();

    await pressButtons('Sign in', 'Send code');
    cloud.setFault('none');
    await submitCode(cloud);

    expect(await screen.findByText('Sync is on')).toBeOnTheScreen();
  });

  test('keeps the boxes when another device deleted the cloud copy', async () => {
    const { otherDevice } = await openSyncedSettings();
    await otherDevice.engine.deleteCloudCopy();

    await syncAndOpenBoxes();

    expect(await screen.findByText(/^Your cloud copy was deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Camping gear')).toBeOnTheScreen();
  });

  test('turns off a sync that Pro has paused', async () => {
    const { services } = await openSyncedSettings();
    await act(async () => services.billing.setScenario('expired'));

    await pressControl('tab', 'Boxes');
    await pressButtons('Turn off sync');
    await pressControl('tab', 'Settings');

    expect(await screen.findByText('Off')).toBeOnTheScreen();
  });
});
