import type { LocationInput } from '../database/inputSchemas';
import {
  createLocation,
  deleteLocation,
  listLocations,
  updateLocation,
} from '../database/locationRepository';
import { useRecordMutation, useRecordQuery } from './useRecords';

/** Lists the Locations of `spaceId`, or of all Spaces. */
export function useLocationsQuery(spaceId?: string) {
  return useRecordQuery(['locations', spaceId], (context) => listLocations(context, spaceId));
}

export function useCreateLocation() {
  return useRecordMutation(
    'createLocation',
    (context, { spaceId, ...input }: LocationInput & { spaceId: string }) =>
      createLocation(context, spaceId, input),
  );
}

export function useUpdateLocation() {
  return useRecordMutation(
    'updateLocation',
    (context, { locationId, ...input }: LocationInput & { locationId: string }) =>
      updateLocation(context, locationId, input),
  );
}

export function useDeleteLocation() {
  return useRecordMutation('deleteLocation', deleteLocation);
}
