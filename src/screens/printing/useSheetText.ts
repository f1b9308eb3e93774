import { useTranslation } from 'react-i18next';
import { getPositionCount } from '../../printing/pagination';
import { INCH, MM, type Sheet } from '../../printing/sheets';

/** Returns functions that name a sheet and describe its labels in the units of its paper. */
export function useSheetText() {
  const { t } = useTranslation();

  function formatLabelSize({ paperId, labelSize: { width, height } }: Sheet) {
    return paperId === 'letter'
      ? t('printing.sheet.sizeInches', { width: width / INCH, height: height / INCH })
      : t('printing.sheet.sizeMillimetres', { width: width / MM, height: height / MM });
  }

  return {
    getSheetName: (sheet: Sheet) => sheet.productName ?? t(`printing.sheet.plain.${sheet.paperId}`),
    getSheetDetails: (sheet: Sheet) =>
      t('printing.sheet.details', {
        positionCount: getPositionCount(sheet),
        size: formatLabelSize(sheet),
      }),
  };
}
