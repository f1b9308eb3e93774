import { useSpacesQuery } from '../../../hooks/useSpaces';
import type { StackScreenProps } from '../../../navigation/routes';
import { RecordFallbackScreen } from '../RecordFallbackScreen';
import { useRetainedRecord } from '../useRetainedRecord';
import { SpaceEditorForm } from './SpaceEditorForm';

export function SpaceEditorScreen({ route }: StackScreenProps<'SpaceEditor'>) {
  const { spaceId } = route.params;
  const spacesQuery = useSpacesQuery();
  const space = useRetainedRecord(spacesQuery.data?.find(({ id }) => id === spaceId));

  if (spaceId && !space) return <RecordFallbackScreen recordType="space" query={spacesQuery} />;
  return <SpaceEditorForm space={space} />;
}
