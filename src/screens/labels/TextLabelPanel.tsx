import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { LabelCard } from '../../components/LabelCard';
import { Notice } from '../../components/Notice';
import { MAX_LABEL_TEXT_LENGTH } from '../../config/limits';
import { labelTextInputSchema } from '../../database/inputSchemas';
import { normalizeLabelText } from '../../matching/textMatch';
import type { BoxSummary } from '../../types/records';
import { LabelExportActions } from '../printing/LabelExportActions';
import { createDraftLabel } from './createDraftLabel';
import type { LabelDraft } from './useLabelDraft';
import { useSimilarLabelWarning } from './useSimilarLabelWarning';

interface Props {
  box: BoxSummary;
  draft: LabelDraft;
  onOpenCamera: () => void;
}

export function TextLabelPanel({ box, draft, onOpenCamera }: Props) {
  const { t } = useTranslation();
  const validText = labelTextInputSchema.safeParse({ text: draft.text }).data?.text;
  const label = validText ? createDraftLabel(box, { kind: 'text', text: validText }) : null;
  const warning = useSimilarLabelWarning({
    boxId: box.id,
    visualHash: null,
    normalizedText: validText ? normalizeLabelText(validText) : null,
  });

  return (
    <>
      <FormTextField
        control={draft.textForm.control}
        name="text"
        label={t('labels.text.field')}
        placeholder={t('labels.text.placeholder')}
        maxLength={MAX_LABEL_TEXT_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      >
        <AppText variant="bodySmall" color="textMuted">
          {t(draft.text ? 'labels.text.reviewHint' : 'labels.text.emptyHint')}
        </AppText>
      </FormTextField>
      {warning !== undefined && <Notice tone="highlight" message={warning} />}
      <Button
        label={t('labels.text.read')}
        icon="camera-outline"
        variant="outline"
        onPress={onOpenCamera}
      />
      {label && <LabelCard label={label} />}
      {label && <LabelExportActions label={label} />}
    </>
  );
}
