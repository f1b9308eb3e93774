import type { TFunction } from 'i18next';
import { getProStatus } from '../../pro/entitlement';
import type { Entitlement } from '../../services/billing';

/** Returns the line under the title of the Pro card. */
export function describeEntitlement(entitlement: Entitlement, t: TFunction): string {
  const status = getProStatus(entitlement);
  if (status !== 'active' && status !== 'trial') return t(`settings.proCard.status.${status}`);

  const { tier, willRenew, expiresAt, trialEndsAt } = entitlement;
  const renewal = willRenew ? 'renewing' : 'ending';
  if (trialEndsAt !== null) {
    return t(`settings.proCard.trial.${renewal}`, { date: new Date(trialEndsAt) });
  }

  const plan = t(tier === 'monthly' ? 'pro.plans.monthly' : 'pro.plans.annual');
  return expiresAt === null
    ? t(`settings.proCard.withoutDate.${renewal}`, { plan })
    : t(`settings.proCard.withDate.${renewal}`, { plan, date: new Date(expiresAt) });
}
