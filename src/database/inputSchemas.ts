import { z } from 'zod';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_LABEL_TEXT_LENGTH,
  MAX_LOCATION_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_SHELF_LENGTH,
} from '../config/limits';
import { normalizeLabelText } from '../matching/textMatch';

// Forms and repositories validate with these schemas. Each message is a translation key.

/** NUL and unpaired surrogates, which neither SQLite nor the server stores faithfully. */
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/gu;

/** `maxLength` counts code points. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, '').trim())
    .max(maxLength, 'common.validation.tooLong');
}

const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'common.validation.nameRequired');
const locationIdSchema = z.string().min(1, 'common.validation.locationRequired');

export const spaceInputSchema = z.object({ name: nameSchema });
export type SpaceInput = z.infer<typeof spaceInputSchema>;

export const locationInputSchema = z.object({
  name: nameSchema,
  note: createTextSchema(MAX_LOCATION_NOTE_LENGTH),
});
export type LocationInput = z.infer<typeof locationInputSchema>;

export const boxFieldsSchema = z.object({
  name: nameSchema,
  locationId: locationIdSchema,
  shelf: createTextSchema(MAX_SHELF_LENGTH).min(1, 'common.validation.shelfRequired'),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  notes: createTextSchema(MAX_NOTES_LENGTH),
});
export type BoxFields = z.infer<typeof boxFieldsSchema>;

/** A stored photo of the box, or a picked image that is not stored yet. */
const photoInputSchema = z.union([
  z.object({ photoId: z.string() }),
  z.object({ uri: z.string() }),
]);
export type PhotoInput = z.infer<typeof photoInputSchema>;

export const boxInputSchema = boxFieldsSchema.extend({
  // Sync can exceed the limit, so only a list that adds a photo is held to it.
  photos: z
    .array(photoInputSchema)
    .refine(
      (photos) => photos.length <= MAX_PHOTO_COUNT || photos.every((photo) => 'photoId' in photo),
      'common.validation.tooManyPhotos',
    ),
});
export type BoxInput = z.infer<typeof boxInputSchema>;

/** An empty `shelf` leaves each box's shelf as it is. */
export const moveInputSchema = z.object({
  locationId: locationIdSchema,
  shelf: createTextSchema(MAX_SHELF_LENGTH),
});
export type MoveInput = z.infer<typeof moveInputSchema>;

export const labelTextInputSchema = z.object({
  text: createTextSchema(MAX_LABEL_TEXT_LENGTH).refine(
    (text) => normalizeLabelText(text) !== '',
    'common.validation.labelTextRequired',
  ),
});

const visualLabelSchema = z.object({
  method: z.literal('visual'),
  visualHash: z.string().regex(/^[0-9a-f]{16}$/),
});

export const labelInputSchema = z.union([
  z.object({ method: z.literal('qr') }),
  visualLabelSchema.extend({ iconKey: z.string().min(1) }),
  visualLabelSchema.extend({ imageUri: z.string().min(1) }),
  labelTextInputSchema.extend({ method: z.literal('text') }),
]);
export type LabelInput = z.infer<typeof labelInputSchema>;
