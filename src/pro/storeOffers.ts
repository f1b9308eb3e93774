import type { NativeOffer } from '../../modules/store-billing';
import type { Product, ProPlan } from '../services/billing';
import { getProductId } from './products';

const DAYS_PER_PERIOD_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

/** Returns null when `offer` has no free trial or the account is not eligible for it. */
export function getTrialDayCount(offer: NativeOffer): number | null {
  const match = /^P(\d+)([DWMY])$/.exec(offer.freeTrialPeriod ?? '');
  if (!match || !offer.isTrialEligible) return null;
  return Number(match[1]) * DAYS_PER_PERIOD_UNIT[match[2]];
}

/** Prefers the offer with a free trial for Annual, and the offer without one for other plans. */
export function selectOffer(plan: ProPlan, offers: NativeOffer[]): NativeOffer | undefined {
  const hasTrial = (offer: NativeOffer) => getTrialDayCount(offer) !== null;
  return offers.find((offer) => hasTrial(offer) === (plan === 'annual')) ?? offers[0];
}

export function createProduct(plan: ProPlan, offer: NativeOffer): Product {
  return {
    productId: getProductId(plan),
    plan,
    displayPrice: offer.displayPrice,
    price: offer.price,
    currencyCode: offer.currencyCode,
    trialDayCount: plan === 'annual' ? getTrialDayCount(offer) : null,
  };
}
