import { useLocationsQuery } from '../../../hooks/useLocations';
import type { StackScreenProps } from '../../../navigation/routes';
import { RecordFallbackScreen } from '../RecordFallbackScreen';
import { useRetainedRecord } from '../useRetainedRecord';
import { LocationEditorForm } from './LocationEditorForm';

export function LocationEditorScreen({ route }: StackScreenProps<'LocationEditor'>) {
  const { spaceId, locationId } = route.params;
  const locationsQuery = useLocationsQuery(spaceId);
  const location = useRetainedRecord(locationsQuery.data?.find(({ id }) => id === locationId));

  if (locationId && !location)
    return <RecordFallbackScreen recordType="location" query={locationsQuery} />;
  return <LocationEditorForm spaceId={spaceId} location={location} />;
}
