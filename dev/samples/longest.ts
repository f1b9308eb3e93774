import {
  MAX_DESCRIPTION_LENGTH,
  MAX_LABEL_TEXT_LENGTH,
  MAX_LOCATION_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SHELF_LENGTH,
} from '../../src/config/limits';
import {
  createIconLabel,
  createTextLabel,
  QR_LABEL,
  type SampleBox,
  type SampleSpace,
} from './sampleRecords';

/** The last character is never a space, which saving would trim. */
function repeatToLength(text: string, length: number) {
  return ''.padEnd(length, text).replace(/ $/, '.');
}

const LONGEST_BOX: SampleBox = {
  name: repeatToLength(
    'Christmas decorations, wrapping paper and outdoor fairy lights ',
    MAX_NAME_LENGTH,
  ),
  shelf: repeatToLength('Third shelf from the top, behind the skis ', MAX_SHELF_LENGTH),
  description: repeatToLength(
    'Glass baubles, tinsel, paper stars, candles, ',
    MAX_DESCRIPTION_LENGTH,
  ),
  notes: `${repeatToLength('Check the fuses first. ', MAX_NOTES_LENGTH - 10)} passports`,
};

/** Every field at its limit. The last box's text has wide letters and nowhere to break. */
export const LONGEST_SAMPLE: SampleSpace[] = [
  {
    name: repeatToLength(
      'Grandmother’s farmhouse and outbuildings in Northumberland ',
      MAX_NAME_LENGTH,
    ),
    locations: [
      {
        name: repeatToLength(
          'Walk-in cupboard under the stairs between kitchen and pantry ',
          MAX_NAME_LENGTH,
        ),
        note: repeatToLength(
          'The key hangs on the hook by the back door. ',
          MAX_LOCATION_NOTE_LENGTH,
        ),
        boxes: [
          {
            ...LONGEST_BOX,
            photos: ['christmas-tree', 'glowing-star', 'light-bulb', 'battery', 'electric-plug'],
            label: QR_LABEL,
          },
          {
            ...LONGEST_BOX,
            name: repeatToLength(
              'Kitchen equipment that we only need for birthdays and parties ',
              MAX_NAME_LENGTH,
            ),
            label: createTextLabel(repeatToLength('KITCHEN PARTY THINGS ', MAX_LABEL_TEXT_LENGTH)),
          },
          {
            name: 'W'.repeat(MAX_NAME_LENGTH),
            shelf: 'W'.repeat(MAX_SHELF_LENGTH),
            description: 'W'.repeat(MAX_DESCRIPTION_LENGTH),
            notes: 'W'.repeat(MAX_NOTES_LENGTH),
            label: createIconLabel('gift'),
          },
        ],
      },
    ],
  },
];
