import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { BoxSummary } from '../../types/records';
import { LabelExportActions } from '../printing/LabelExportActions';
import { createDraftLabel } from './createDraftLabel';
import { IconGrid } from './IconGrid';
import { RegionPreview } from './RegionPreview';
import type { LabelDraft } from './useLabelDraft';
import { useSimilarLabelWarning } from './useSimilarLabelWarning';
import { VisualChoiceCard } from './VisualChoiceCard';

interface Props {
  box: BoxSummary;
  draft: LabelDraft;
  onOpenCamera: () => void;
}

export function VisualLabelPanel({ box, draft, onOpenCamera }: Props) {
  const { t } = useTranslation();
  const choice = draft.visualChoice;
  const iconKey = choice?.kind === 'icon' ? choice.iconKey : null;
  const warning = useSimilarLabelWarning({
    boxId: box.id,
    visualHash: choice?.hash ?? null,
    normalizedText: null,
  });
  const iconGrid = <IconGrid selectedKey={iconKey} onSelect={draft.selectIcon} />;

  if (choice?.kind === 'photo') {
    return (
      <>
        <RegionPreview photo={choice} onRetake={onOpenCamera} />
        {warning !== undefined && <Notice tone="highlight" message={warning} />}
        <Section title={t('labels.visual.orIcon')}>{iconGrid}</Section>
      </>
    );
  }

  return (
    <>
      <VisualChoiceCard choice={choice} similarLabelWarning={warning} />
      {iconGrid}
      <Button
        label={t('labels.visual.photograph')}
        icon="camera-outline"
        variant="outline"
        onPress={onOpenCamera}
      />
      {iconKey && <LabelExportActions label={createDraftLabel(box, { kind: 'icon', iconKey })} />}
    </>
  );
}
