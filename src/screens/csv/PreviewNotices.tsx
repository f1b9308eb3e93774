import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { ParsedBoxes } from '../../csv/parseBoxes';

interface Props {
  parsedBoxes: ParsedBoxes;
  duplicateNameCount: number;
}

/** States what the import merges or omits, and where it may add a box that the user already has. */
export function PreviewNotices({ parsedBoxes, duplicateNameCount }: Props) {
  const { t } = useTranslation();
  const { ignoredColumns, hasTitle, headerRowNumber, mergedRowCount } = parsedBoxes;
  const columns = ignoredColumns
    .map(({ heading, letter }) => heading || t('csv.preview.unnamedColumn', { letter }))
    .join(', ');
  const omissions = [
    columns !== '' && t('csv.preview.ignoredColumns', { count: ignoredColumns.length, columns }),
    hasTitle && t('csv.preview.titleSkipped', { rowNumber: headerRowNumber }),
    t('csv.import.textOnly'),
  ];

  return (
    <>
      {mergedRowCount > 0 && (
        <Notice
          tone="accent"
          icon="git-merge-outline"
          message={t('csv.preview.mergedRows', { count: mergedRowCount })}
        />
      )}
      {duplicateNameCount > 0 && (
        <Notice
          tone="highlight"
          icon="copy-outline"
          message={t('csv.preview.duplicateNames', { count: duplicateNameCount })}
        />
      )}
      <Notice tone="neutral" message={omissions.filter(Boolean).join('\n')} />
    </>
  );
}
