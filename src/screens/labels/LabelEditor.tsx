import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import type { CapturedLabel } from '../../scanning/labelRegistration';
import { LABEL_METHODS, type BoxSummary } from '../../types/records';
import { WriteErrorNotice } from '../WriteErrorNotice';
import { LabelCapture } from './LabelCapture';
import { QrLabelPanel } from './QrLabelPanel';
import { TextLabelPanel } from './TextLabelPanel';
import { useDraftSubmission } from './useDraftSubmission';
import { useLabelDraft } from './useLabelDraft';
import { VisualLabelPanel } from './VisualLabelPanel';

interface Props {
  box: BoxSummary;
}

export function LabelEditor({ box }: Props) {
  const { t } = useTranslation();
  const draft = useLabelDraft(box.label);
  const { submitDraft, isSaving, saveError } = useDraftSubmission(box, draft);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { method } = draft;

  function handleCapture(label: CapturedLabel) {
    draft.applyCapture(label);
    setIsCameraOpen(false);
  }

  if (isCameraOpen && method !== 'qr') {
    return (
      <LabelCapture
        method={method}
        onCapture={handleCapture}
        onClose={() => setIsCameraOpen(false)}
      />
    );
  }

  const panelProps = { box, draft, onOpenCamera: () => setIsCameraOpen(true) };
  const footer = draft.isStored ? (
    <Notice tone="accent" icon="checkmark-circle" message={t('labels.inUse')} />
  ) : (
    <>
      <WriteErrorNotice error={saveError} />
      <Button
        label={t('labels.use')}
        isLoading={isSaving}
        isDisabled={!draft.unsavedInput}
        onPress={submitDraft}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('labels.title')} />
      <ScreenBody footer={footer} contentStyle={styles.content}>
        <SegmentedPicker
          label={t('labels.method')}
          options={LABEL_METHODS.map((value) => ({ value, label: t(`labels.methods.${value}`) }))}
          value={method}
          onChange={draft.selectMethod}
        />
        {method === 'qr' && <QrLabelPanel box={box} />}
        {method === 'visual' && <VisualLabelPanel {...panelProps} />}
        {method === 'text' && <TextLabelPanel {...panelProps} />}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
});
