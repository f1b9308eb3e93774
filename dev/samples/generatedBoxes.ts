import type { BoxFields } from '../../src/database/inputSchemas';
import { HOME_SAMPLE } from './home';

const BOXES_PER_LOCATION = 200;
const LOCATION_NAMES = ['Garage', 'Attic', 'Basement', 'Shed', 'Loft'];
const TEMPLATE_BOXES = HOME_SAMPLE.flatMap((space) => space.locations).flatMap(
  (location) => location.boxes,
);

export function generateLocationNames(boxCount: number): string[] {
  return Array.from(
    { length: Math.ceil(boxCount / BOXES_PER_LOCATION) },
    (_, index) =>
      `${LOCATION_NAMES[index % LOCATION_NAMES.length]} ${Math.floor(index / LOCATION_NAMES.length) + 1}`,
  );
}

/** Numbers the sample home's boxes from 1 to `boxCount`: "Christmas lights 1", "Camping gear 2". */
export function generateBoxes(boxCount: number, locationIds: string[]): BoxFields[] {
  return Array.from({ length: boxCount }, (_, index) => {
    const { name, shelf, description, notes = '' } = TEMPLATE_BOXES[index % TEMPLATE_BOXES.length];
    const locationId = locationIds[Math.floor(index / BOXES_PER_LOCATION)];
    return { name: `${name} ${index + 1}`, locationId, shelf, description, notes };
  });
}
