import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { LabelCard } from '../../components/LabelCard';
import { createQrPayload } from '../../matching/qrPayload';
import type { BoxSummary } from '../../types/records';
import { LabelExportActions } from '../printing/LabelExportActions';
import { createDraftLabel } from './createDraftLabel';

interface Props {
  box: BoxSummary;
}

export function QrLabelPanel({ box }: Props) {
  const { t } = useTranslation();
  const label = createDraftLabel(box, { kind: 'qr', payload: createQrPayload(box.id) });
  return (
    <>
      <LabelCard label={label} />
      <AppText variant="bodySmall" color="textMuted" align="center">
        {t('labels.qr.hint')}
      </AppText>
      <LabelExportActions label={label} />
    </>
  );
}
