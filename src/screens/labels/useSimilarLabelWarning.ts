import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBoxQuery } from '../../hooks/useBoxes';
import { useLabelIndexQuery } from '../../hooks/useLabelIndex';
import type { MatchableLabel } from '../../matching/labelIndex';
import { findSimilarLabels } from '../../matching/similarLabels';

/** Returns a sentence naming the other boxes that a scan of this label would list, if any. */
export function useSimilarLabelWarning({
  boxId,
  visualHash,
  normalizedText,
}: MatchableLabel): string | undefined {
  const { t } = useTranslation();
  const labelIndex = useLabelIndexQuery().data?.labelIndex;
  const similarLabels = useMemo(
    () => (labelIndex ? findSimilarLabels(labelIndex, { boxId, visualHash, normalizedText }) : []),
    [boxId, labelIndex, normalizedText, visualHash],
  );
  const name = useBoxQuery(similarLabels[0]?.boxId).data?.name;

  const matchKind = similarLabels.every(({ isIdentical }) => isIdentical) ? 'identical' : 'similar';
  const otherCount = similarLabels.length - 1;
  const warning =
    name &&
    t(`labels.${matchKind}.${otherCount > 0 ? 'several' : 'single'}`, { name, count: otherCount });
  useAnnouncement(warning);
  return warning;
}
