import { AppState } from 'react-native';
import { createFakeBilling } from '../../test/fakes/billing';
import { createFakeSettingsStorage } from '../../test/fakes/settingsStorage';
import { DAY_MS } from '../utils/time';
import { createEntitlementStore } from './entitlementStore';
import { startEntitlementRefresh } from './startEntitlementRefresh';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startRefresh(scenario) {
  const getCurrentTime = () => Date.now();
  const billing = createFakeBilling({ scenario });
  const settingsStorage = createFakeSettingsStorage();
  const store = createEntitlementStore({ billing, settingsStorage, getCurrentTime });
  const stopRefresh = startEntitlementRefresh(store, billing, getCurrentTime);
  await jest.advanceTimersByTimeAsync(0);
  return { billing, stopRefresh, isActive: () => store.getState().entitlement.active };
}

it.each(['succeed', 'offline'])(
  'ends Pro at expiresAt with store behavior %s',
  async (behavior) => {
    const { billing, isActive } = await startRefresh('monthly');
    billing.setBehavior(behavior);

    await jest.advanceTimersByTimeAsync(30 * DAY_MS - 1);
    expect(isActive()).toBe(true);

    await jest.advanceTimersByTimeAsync(1);
    expect(isActive()).toBe(false);
  },
);

it('refreshes when the app returns to the foreground', async () => {
  const { isActive } = await startRefresh('monthly');
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  jest.setSystemTime(Date.now() + 31 * DAY_MS);

  handleAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(isActive()).toBe(false);
});

it('refreshes when the store reports a purchase', async () => {
  const { billing, isActive } = await startRefresh('free');

  billing.setScenario('lifetime');
  await jest.advanceTimersByTimeAsync(0);

  expect(isActive()).toBe(true);
});

it('clears the expiry timer when stopped', async () => {
  const { stopRefresh } = await startRefresh('monthly');

  stopRefresh();

  expect(jest.getTimerCount()).toBe(0);
});
