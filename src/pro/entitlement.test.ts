import { FREE_ENTITLEMENT, getProStatus, mergeStoreEntitlement } from './entitlement';

const annual = { ...FREE_ENTITLEMENT, tier: 'annual', active: true, lastVerified: 5000 };
const emptyResponse = { ...FREE_ENTITLEMENT, lastVerified: 5000, proof: null };

describe('mergeStoreEntitlement', () => {
  it('marks a plan that the store no longer lists as lapsed', () => {
    const entitlement = mergeStoreEntitlement({ ...annual, expiresAt: 4000 }, emptyResponse);

    expect(entitlement).toMatchObject({ tier: 'annual', active: false, expiresAt: 4000 });
  });

  it('revokes a refunded plan before its cached expiry', () => {
    const entitlement = mergeStoreEntitlement({ ...annual, expiresAt: 9000 }, emptyResponse);

    expect(entitlement).toMatchObject({ active: false, expiresAt: null });
  });

  it('keeps trialUsed once it is set', () => {
    const entitlement = mergeStoreEntitlement({ ...annual, trialUsed: true }, emptyResponse);

    expect(entitlement.trialUsed).toBe(true);
  });

  it.each([
    [9000, 'trial'],
    [4000, 'active'],
  ])('reports a cached Play trial ending at %i as %s at 5000', (trialEndsAt, expectedStatus) => {
    const entitlement = mergeStoreEntitlement({ ...annual, trialEndsAt }, annual);

    expect(getProStatus(entitlement)).toBe(expectedStatus);
  });
});
