import { createProduct, selectOffer } from './storeOffers';

const baseOffer = {
  displayPrice: '$14.99',
  price: 14.99,
  currencyCode: 'USD',
  isTrialEligible: false,
};
const trialOffer = { ...baseOffer, freeTrialPeriod: 'P3D', isTrialEligible: true };

describe('selectOffer', () => {
  it('prefers the trial for Annual', () => {
    expect(selectOffer('annual', [baseOffer, trialOffer])).toBe(trialOffer);
  });

  it('selects the base plan for Annual when there is no trial', () => {
    expect(selectOffer('annual', [baseOffer])).toBe(baseOffer);
  });

  it('skips a trial configured for Monthly', () => {
    expect(selectOffer('monthly', [trialOffer, baseOffer])).toBe(baseOffer);
  });
});

describe('createProduct', () => {
  it.each([
    ['P3D', 3],
    ['P2W', 14],
  ])('converts the trial period %s to %i days', (freeTrialPeriod, expectedDayCount) => {
    const product = createProduct('annual', { ...trialOffer, freeTrialPeriod });

    expect(product.trialDayCount).toBe(expectedDayCount);
  });

  it('has no trial for an ineligible account', () => {
    const product = createProduct('annual', { ...trialOffer, isTrialEligible: false });

    expect(product.trialDayCount).toBeNull();
  });

  it('has no trial for Monthly', () => {
    expect(createProduct('monthly', trialOffer).trialDayCount).toBeNull();
  });
});
