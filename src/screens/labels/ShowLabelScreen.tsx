import { useBoxQuery } from '../../hooks/useBoxes';
import type { StackScreenProps } from '../../navigation/routes';
import { RecordFallbackScreen } from '../boxes/RecordFallbackScreen';
import { LabelEditor } from './LabelEditor';

export function ShowLabelScreen({ route }: StackScreenProps<'ShowLabel'>) {
  const boxQuery = useBoxQuery(route.params.boxId);
  if (!boxQuery.data) return <RecordFallbackScreen recordType="box" query={boxQuery} />;
  return <LabelEditor box={boxQuery.data} />;
}
