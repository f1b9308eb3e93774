import { AppText } from '../../components/AppText';
import type { ImportRow } from '../../database/import/importRow';
import { ExpandableList } from './ExpandableList';
import { NumberedRow } from './NumberedRow';

interface Props {
  title: string;
  rows: ImportRow[];
}

export function BoxRowList({ title, rows }: Props) {
  return (
    <ExpandableList
      title={title}
      items={rows}
      renderItem={({ rowNumber, name, description }) => (
        <NumberedRow rowNumber={rowNumber} tone="neutral">
          <AppText variant="heading">{name}</AppText>
          {description !== '' && (
            <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
              {description}
            </AppText>
          )}
        </NumberedRow>
      )}
    />
  );
}
