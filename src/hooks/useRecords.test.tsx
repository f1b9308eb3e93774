import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { seedSpace } from '../../test/factories';
import { createFakeServices } from '../../test/fakes/appServices';
import { listSpaces } from '../database/spaceRepository';
import { ServicesProvider } from '../services/ServicesProvider';
import { createQueryClient } from './createQueryClient';
import { DatabaseProvider } from './DatabaseProvider';
import { RECORDS_KEY, useRecordMutation, useRecordQuery } from './useRecords';

async function renderRecordHooks(readRecords) {
  const services = createFakeServices();
  const queryClient = createQueryClient();
  // A garbage collection timer would keep Jest from exiting.
  queryClient.setQueryDefaults(RECORDS_KEY, { gcTime: Infinity });
  queryClient.setMutationDefaults(RECORDS_KEY, { gcTime: Infinity });
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <QueryClientProvider client={queryClient}>
        <DatabaseProvider renderError={() => null}>{children}</DatabaseProvider>
      </QueryClientProvider>
    </ServicesProvider>
  );
  const { result } = renderHook(
    () => ({
      spaces: useRecordQuery(['spaces'], readRecords).data,
      saveSpace: useRecordMutation('saveSpace', seedSpace),
    }),
    { wrapper },
  );
  await waitFor(() => expect(result.current?.spaces).toEqual([]));
  return result;
}

afterEach(() => onlineManager.setOnline(true));

it('saves and refetches records while offline', async () => {
  onlineManager.setOnline(false);
  const result = await renderRecordHooks(listSpaces);

  act(() => result.current.saveSpace.mutate({ name: 'Cabin' }));

  await waitFor(() => expect(result.current.spaces).toMatchObject([{ name: 'Cabin' }]));
});

it('completes a save without waiting for the refetch', async () => {
  const readRecords = jest
    .fn()
    .mockResolvedValueOnce([])
    .mockReturnValue(new Promise(() => {}));
  const result = await renderRecordHooks(readRecords);

  act(() => result.current.saveSpace.mutate({ name: 'Cabin' }));

  await waitFor(() => expect(result.current.saveSpace.isSuccess).toBe(true));
  expect(readRecords).toHaveBeenCalledTimes(2);
});
