import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import type { InvalidRow, RowProblem } from '../../csv/parseBoxes';
import { ExpandableList } from './ExpandableList';
import { NumberedRow } from './NumberedRow';

interface Props {
  invalidRows: InvalidRow[];
}

export function InvalidRowList({ invalidRows }: Props) {
  const { t } = useTranslation();

  function describeProblem(problem: RowProblem) {
    if (problem.code !== 'tooLong') return t(`csv.rowProblems.${problem.code}`);
    const field = t(`csv.fields.${problem.field}`);
    return t('csv.rowProblems.tooLong', { field, maxLength: problem.maxLength });
  }

  return (
    <ExpandableList
      title={t('csv.preview.invalidRows')}
      items={invalidRows}
      footnote={t('csv.preview.invalidRowsNote')}
      renderItem={({ rowNumber, problems }) => (
        <NumberedRow rowNumber={rowNumber} tone="danger">
          <AppText variant="bodySmall">{problems.map(describeProblem).join(' ')}</AppText>
        </NumberedRow>
      )}
    />
  );
}
