import { deriveEntitlement } from './storePurchases';

const NOW = 5000;
const annual = {
  productId: 'whichbox_pro_annual',
  token: 'annual-token',
  state: 'purchased',
  purchasedAt: 1000,
  willRenew: true,
};

it('grants a subscription until its expiry', () => {
  const entitlement = deriveEntitlement([{ ...annual, expiresAt: 9000 }], 'appStore', NOW);

  expect(entitlement).toMatchObject({ tier: 'annual', active: true, expiresAt: 9000 });
});

it('grants a Play subscription without an expiry', () => {
  expect(deriveEntitlement([annual], 'playStore', NOW)).toMatchObject({
    active: true,
    expiresAt: null,
  });
});

it.each(['pending', 'suspended', 'revoked'])('grants nothing for a %s purchase', (state) => {
  const entitlement = deriveEntitlement([{ ...annual, state }], 'playStore', NOW);

  expect(entitlement).toMatchObject({ tier: 'free', active: false, proof: null });
});

it('grants nothing for an unknown product', () => {
  const entitlement = deriveEntitlement([{ ...annual, productId: 'other' }], 'playStore', NOW);

  expect(entitlement.active).toBe(false);
});

it('prefers Lifetime to a subscription', () => {
  const lifetime = { ...annual, productId: 'whichbox_pro_lifetime', token: 'lifetime-token' };

  const entitlement = deriveEntitlement([annual, lifetime], 'playStore', NOW);

  expect(entitlement).toMatchObject({ tier: 'lifetime', proof: { token: 'lifetime-token' } });
});

it('ends a trial at the expiry of its transaction', () => {
  const trial = { ...annual, expiresAt: 9000, isFreeTrial: true };

  expect(deriveEntitlement([trial], 'appStore', NOW)).toMatchObject({
    trialUsed: true,
    trialEndsAt: 9000,
  });
});

it('stays active until the end of the billing grace period', () => {
  const overdue = { ...annual, expiresAt: 4000, gracePeriodExpiresAt: 8000 };

  const entitlement = deriveEntitlement([overdue], 'appStore', NOW);

  expect(entitlement).toMatchObject({ active: true, inGracePeriod: true, expiresAt: 8000 });
});
