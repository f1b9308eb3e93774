import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesProvider';
import { useIsAppActive } from './useIsAppActive';

/** Reads the photo library permission on mount and whenever the app returns to the foreground. */
export function useIsLibraryDenied(): boolean {
  const { photoPicker } = useServices();
  const { data: isDenied = false } = useQuery({
    queryKey: ['permissions', 'library'],
    queryFn: () => photoPicker.isLibraryDenied(),
    enabled: useIsAppActive(),
  });
  return isDenied;
}
