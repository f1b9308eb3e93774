import { DAY_MS } from '../../utils/time';
import { createDeviceBilling } from './billing';

const ANNUAL = 'whichbox_pro_annual';
const baseOffer = {
  displayPrice: '14,99 €',
  price: 14.99,
  currencyCode: 'EUR',
  isTrialEligible: false,
  offerToken: 'base',
};
const trialOffer = {
  ...baseOffer,
  freeTrialPeriod: 'P3D',
  isTrialEligible: true,
  offerToken: 'trial',
};
const purchase = {
  productId: ANNUAL,
  token: 'purchase-token',
  state: 'purchased',
  purchasedAt: 1000,
  willRenew: true,
  needsAcknowledgement: true,
};

function createBilling(store = 'playStore') {
  const nativeModule = {
    getOffers: jest.fn().mockResolvedValue([baseOffer]),
    purchaseProduct: jest.fn().mockResolvedValue({ outcome: 'completed', purchases: [purchase] }),
    getPurchases: jest.fn().mockResolvedValue([]),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  return { nativeModule, billing: createDeviceBilling(nativeModule, store) };
}

afterEach(() => jest.useRealTimers());

describe('getProducts', () => {
  it('omits a product that the store does not offer', async () => {
    const { nativeModule, billing } = createBilling();
    nativeModule.getOffers.mockImplementation(async (_productId, isSubscription) =>
      isSubscription ? [baseOffer] : [],
    );

    const products = await billing.getProducts();

    expect(products.map((product) => product.plan)).toEqual(['annual', 'monthly']);
  });

  it('rejects when the store offers no product', async () => {
    const { nativeModule, billing } = createBilling();
    nativeModule.getOffers.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('no Pro product');
  });
});

describe('buy', () => {
  it('returns the proof of the purchase', async () => {
    const { entitlement } = await createBilling().billing.buy(ANNUAL);

    expect(entitlement.proof).toEqual({
      store: 'playStore',
      productId: ANNUAL,
      token: 'purchase-token',
    });
  });

  it('acknowledges the purchase', async () => {
    const { nativeModule, billing } = createBilling();

    await billing.buy(ANNUAL);

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  it('grants Pro when the acknowledgement fails', async () => {
    const { nativeModule, billing } = createBilling();
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));

    await expect(billing.buy(ANNUAL)).resolves.toMatchObject({ status: 'purchased' });
  });

  it('passes the token of the trial offer', async () => {
    const { nativeModule, billing } = createBilling();
    nativeModule.getOffers.mockResolvedValue([baseOffer, trialOffer]);

    await billing.buy(ANNUAL);

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(ANNUAL, true, 'trial');
  });

  it('derives the end of a Play trial from the offer', async () => {
    const { nativeModule, billing } = createBilling();
    nativeModule.getOffers.mockResolvedValue([baseOffer, trialOffer]);

    const { entitlement } = await billing.buy(ANNUAL);

    expect(entitlement.trialEndsAt).toBe(purchase.purchasedAt + 3 * DAY_MS);
  });

  it.each([
    ['a cancelled purchase', { outcome: 'cancelled' }, 'cancelled'],
    ['a deferred App Store purchase', { outcome: 'pending' }, 'pending'],
    [
      'an unpaid Play purchase',
      { outcome: 'completed', purchases: [{ ...purchase, state: 'pending' }] },
      'pending',
    ],
  ])('grants nothing for %s', async (_description, nativeResult, expectedStatus) => {
    const { nativeModule, billing } = createBilling();
    nativeModule.purchaseProduct.mockResolvedValue(nativeResult);

    await expect(billing.buy(ANNUAL)).resolves.toEqual({ status: expectedStatus });
  });

  it('grants Pro when the account already owns the product', async () => {
    const { nativeModule, billing } = createBilling();
    nativeModule.purchaseProduct.mockResolvedValue({ outcome: 'alreadyOwned' });
    nativeModule.getPurchases.mockResolvedValue([purchase]);

    await expect(billing.buy(ANNUAL)).resolves.toMatchObject({ status: 'purchased' });
  });

  it('rejects when the owned subscription is suspended', async () => {
    const { nativeModule, billing } = createBilling();
    nativeModule.purchaseProduct.mockResolvedValue({ outcome: 'alreadyOwned' });
    nativeModule.getPurchases.mockResolvedValue([{ ...purchase, state: 'suspended' }]);

    await expect(billing.buy(ANNUAL)).rejects.toThrow('Purchase is not active');
  });
});

describe('getEntitlement', () => {
  it('acknowledges only completed purchases that are not yet acknowledged', async () => {
    const { nativeModule, billing } = createBilling();
    nativeModule.getPurchases.mockResolvedValue([
      { ...purchase, token: 'pending', state: 'pending' },
      { ...purchase, token: 'acknowledged', needsAcknowledgement: false },
      { ...purchase, token: 'unacknowledged' },
    ]);

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['unacknowledged']]);
  });

  it('does not prompt for App Store sign-in', async () => {
    const { nativeModule, billing } = createBilling('appStore');

    await billing.getEntitlement();

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });

  it('rejects when the store does not respond within 15 seconds', async () => {
    jest.useFakeTimers();
    const { nativeModule, billing } = createBilling();
    nativeModule.getPurchases.mockReturnValue(new Promise(() => {}));

    const request = billing.getEntitlement();
    jest.advanceTimersByTime(15_000);

    await expect(request).rejects.toThrow('timed out');
  });
});

describe('restore', () => {
  it('returns a purchase that appears after the App Store sync', async () => {
    const { nativeModule, billing } = createBilling('appStore');
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.getPurchases.mockResolvedValue([purchase]);
    });

    await expect(billing.restore()).resolves.toMatchObject({ tier: 'annual', active: true });
  });
});

describe('without the native module', () => {
  it.each(['getProducts', 'buy', 'restore', 'getEntitlement'])('rejects %s', async (method) => {
    await expect(createDeviceBilling(null)[method](ANNUAL)).rejects.toThrow('not linked');
  });

  it('accepts a purchase listener', () => {
    const removeListener = createDeviceBilling(null).addPurchaseListener(() => {});

    expect(removeListener).not.toThrow();
  });
});
