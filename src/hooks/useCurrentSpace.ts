import type { Space } from '../types/records';
import { usePreferences } from './PreferencesProvider';
import { useSpacesQuery } from './useSpaces';

/** Returns the Space last chosen on Boxes, or the first one. Undefined while there is none. */
export function useCurrentSpace(): Space | undefined {
  const { currentSpaceId } = usePreferences();
  const { data: spaces } = useSpacesQuery();
  return spaces?.find((space) => space.id === currentSpaceId) ?? spaces?.[0];
}
