import { createFakeBilling } from '../../test/fakes/billing';
import { createFakeSettingsStorage } from '../../test/fakes/settingsStorage';
import { DAY_MS } from '../utils/time';
import { createEntitlementStore } from './entitlementStore';

let currentTime;
let billing;
let settingsStorage;

beforeEach(() => {
  currentTime = Date.UTC(2027, 0, 1);
  billing = createFakeBilling({ getCurrentTime: () => currentTime });
  settingsStorage = createFakeSettingsStorage();
});

async function launchStore() {
  const store = createEntitlementStore({
    billing,
    settingsStorage,
    getCurrentTime: () => currentTime,
  });
  await store.getState().loadCache();
  await store.getState().refreshEntitlement();
  return store;
}

describe('when the store is unreachable at launch', () => {
  it.each([
    ['monthly', 29, true],
    ['monthly', 30, false],
    ['lifetime', 3650, true],
  ])('a cached %s plan after %i days has active=%s', async (scenario, dayCount, expectedActive) => {
    billing.setScenario(scenario);
    await launchStore();
    billing.setBehavior('offline');
    currentTime += dayCount * DAY_MS;

    const store = await launchStore();

    expect(store.getState().entitlement).toMatchObject({ tier: scenario, active: expectedActive });
  });

  it.each(['not json', '{"active":true}'])('treats the cache %s as free', async (json) => {
    await settingsStorage.setItem('entitlement', json);
    billing.setBehavior('offline');

    const store = await launchStore();

    expect(store.getState().entitlement.active).toBe(false);
  });
});

it('reactivates an expired cache when the store reports a renewal', async () => {
  billing.setScenario('monthly');
  await launchStore();
  currentTime += 31 * DAY_MS;
  billing.setScenario('monthly');

  const store = await launchStore();

  expect(store.getState().entitlement.active).toBe(true);
});

it.each(['buyProduct', 'restorePurchases'])(
  'keeps the entitlement when %s fails',
  async (action) => {
    billing.setScenario('annual');
    const store = await launchStore();
    const expectedEntitlement = store.getState().entitlement;
    billing.setBehavior('offline');

    await expect(store.getState()[action]('whichbox_pro_lifetime')).rejects.toThrow('unreachable');

    expect(store.getState().entitlement).toBe(expectedEntitlement);
  },
);

it('ignores a refresh that started before a purchase and resolves after it', async () => {
  const store = await launchStore();
  const staleResponse = await billing.getEntitlement();
  let resolveRefresh;
  billing.getEntitlement = () => new Promise((resolve) => (resolveRefresh = resolve));
  const refresh = store.getState().refreshEntitlement();

  await store.getState().buyProduct('whichbox_pro_lifetime');
  resolveRefresh(staleResponse);
  await refresh;

  expect(store.getState().entitlement.active).toBe(true);
});

it('completes a purchase when the cache cannot be written', async () => {
  const store = await launchStore();
  settingsStorage.setItem = () => Promise.reject(new Error('ENOSPC'));

  await expect(store.getState().buyProduct('whichbox_pro_monthly')).resolves.toBe('purchased');
});

it('does not write the proof to the cache', async () => {
  billing.setScenario('lifetime');

  await launchStore();

  expect(JSON.parse(await settingsStorage.getItem('entitlement'))).not.toHaveProperty('proof');
});
