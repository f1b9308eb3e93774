import type { BoxSummary, Location } from '../../../types/records';

export type ListItem =
  | { type: 'location'; key: string; location: Location }
  | { type: 'emptyLocation'; key: string; location: Location }
  | { type: 'box'; key: string; box: BoxSummary };

/**
 * Interleaves Location headings with their boxes. While `hasMoreBoxes`, the list ends at the last
 * loaded box, so that the next page is appended rather than inserted above visible rows.
 */
export function buildListItems(
  locations: Location[],
  boxes: BoxSummary[],
  hasMoreBoxes: boolean,
): ListItem[] {
  const items: ListItem[] = [];
  for (const location of locations) {
    items.push({ type: 'location', key: location.id, location });
    if (location.boxCount === 0) {
      items.push({ type: 'emptyLocation', key: `empty-${location.id}`, location });
    }
    for (const box of boxes) {
      if (box.locationId === location.id) items.push({ type: 'box', key: box.id, box });
    }
    if (hasMoreBoxes && location.id === boxes.at(-1)?.locationId) break;
  }
  return items;
}
