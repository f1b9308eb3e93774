import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PurchaseOutcome } from '../../pro/usePurchases';

const NOTICE_STYLES = {
  pending: { tone: 'highlight', icon: 'time-outline' },
  purchaseFailed: { tone: 'danger' },
  restored: { tone: 'accent', icon: 'checkmark-circle-outline' },
  nothingToRestore: { tone: 'neutral' },
  restoreFailed: { tone: 'danger' },
} as const;

interface Props {
  outcome: PurchaseOutcome | null;
}

/** Renders nothing for a completed or cancelled purchase. */
export function PurchaseOutcomeNotice({ outcome }: Props) {
  const { t } = useTranslation();
  const notice =
    outcome === null || outcome === 'purchased' || outcome === 'cancelled'
      ? null
      : { ...NOTICE_STYLES[outcome], message: t(`pro.outcomes.${outcome}`) };
  // Notice announces the danger tone itself.
  useAnnouncement(notice?.tone === 'danger' ? undefined : notice?.message);

  return notice && <Notice {...notice} />;
}
