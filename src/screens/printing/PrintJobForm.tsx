import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ScreenBody } from '../../components/ScreenBody';
import { SHEETS, type SheetId } from '../../printing/sheets';
import type { PrintableLabel } from '../../types/printableLabel';
import { PrintJobFooter } from './PrintJobFooter';
import { SheetField } from './SheetField';
import { StartPositionField } from './StartPositionField';
import { useLabelSheet } from './useLabelSheet';

interface Props {
  labels: PrintableLabel[];
  /** Names the exported file. */
  title: string;
  notice?: ReactNode;
  onExported?: () => void;
}

export function PrintJobForm({ labels, title, notice, onExported }: Props) {
  const { t } = useTranslation();
  const { sheetId, regionPaperId, selectSheet } = useLabelSheet();
  const [start, setStart] = useState<{ sheetId: SheetId; index: number } | null>(null);

  // A position is valid only on the sheet on which it was selected.
  const sheet = SHEETS[sheetId];
  const job = { labels, sheet, startIndex: start?.sheetId === sheetId ? start.index : 0 };

  return (
    <ScreenBody footer={<PrintJobFooter job={job} title={title} onExported={onExported} />}>
      {notice}
      <SheetField sheetId={sheetId} regionPaperId={regionPaperId} onChange={selectSheet} />
      <StartPositionField job={job} onChange={(index) => setStart({ sheetId, index })} />
      <AppText variant="bodySmall" color="textMuted" align="center">
        {sheet.productName === null
          ? t('printing.tips.plain')
          : t('printing.tips.stickers', { paper: t(`printing.sheet.paper.${sheet.paperId}`) })}
      </AppText>
    </ScreenBody>
  );
}
