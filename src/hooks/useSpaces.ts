import type { SpaceInput } from '../database/inputSchemas';
import { createSpace, deleteSpace, listSpaces, updateSpace } from '../database/spaceRepository';
import { useGetRecordLimits } from '../pro/EntitlementProvider';
import { useRecordMutation, useRecordQuery } from './useRecords';

export function useSpacesQuery() {
  return useRecordQuery(['spaces'], listSpaces);
}

export function useCreateSpace() {
  const getRecordLimits = useGetRecordLimits();
  return useRecordMutation('createSpace', (context, input: SpaceInput) =>
    createSpace(context, input, getRecordLimits()),
  );
}

export function useUpdateSpace() {
  return useRecordMutation(
    'updateSpace',
    (context, { spaceId, ...input }: SpaceInput & { spaceId: string }) =>
      updateSpace(context, spaceId, input),
  );
}

export function useDeleteSpace() {
  return useRecordMutation('deleteSpace', deleteSpace);
}
