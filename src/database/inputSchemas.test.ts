import { buildBoxInput } from '../../test/factories';
import {
  boxInputSchema,
  labelTextInputSchema,
  locationInputSchema,
  spaceInputSchema,
} from './inputSchemas';

const VALID_INPUT = { ...buildBoxInput({ locationId: 'location' }), note: '', text: 'KITCHEN' };

function listMessages(schema, overrides) {
  return (
    schema
      .safeParse({ ...VALID_INPUT, ...overrides })
      .error?.issues.map((issue) => issue.message) ?? []
  );
}

it.each([
  ['Space', 'name', 60, spaceInputSchema],
  ['Location', 'name', 60, locationInputSchema],
  ['Location', 'note', 500, locationInputSchema],
  ['box', 'name', 60, boxInputSchema],
  ['box', 'shelf', 40, boxInputSchema],
  ['box', 'description', 2000, boxInputSchema],
  ['box', 'notes', 2000, boxInputSchema],
  ['label', 'text', 100, labelTextInputSchema],
])('limits the %s %s to %i code points', (_record, field, maxLength, schema) => {
  const astralLetter = '𠮷';

  expect(listMessages(schema, { [field]: astralLetter.repeat(maxLength) })).toEqual([]);
  expect(listMessages(schema, { [field]: 'a'.repeat(maxLength + 1) })).toEqual([
    'common.validation.tooLong',
  ]);
});

it.each([
  [{ name: ' \n ' }, 'common.validation.nameRequired'],
  [{ shelf: '  ' }, 'common.validation.shelfRequired'],
  [{ locationId: '' }, 'common.validation.locationRequired'],
])('rejects a box with %j', (overrides, expectedMessage) => {
  expect(listMessages(boxInputSchema, overrides)).toEqual([expectedMessage]);
});

it('trims text before counting it', () => {
  const name = 'a'.repeat(60);

  expect(spaceInputSchema.parse({ name: `  ${name}\n` })).toEqual({ name });
});

it('removes NUL and unpaired surrogates but keeps emoji', () => {
  expect(spaceInputSchema.parse({ name: 'Ho\0me\ud83d 🏠' })).toEqual({ name: 'Home 🏠' });
});

it('rejects label text that is only punctuation', () => {
  expect(listMessages(labelTextInputSchema, { text: '?!…' })).toEqual([
    'common.validation.labelTextRequired',
  ]);
});

describe('photos', () => {
  const buildStoredPhotos = (length) =>
    Array.from({ length }, (_, index) => ({ photoId: `photo-${index}` }));

  it('accepts a fifth photo', () => {
    expect(
      listMessages(boxInputSchema, {
        photos: [...buildStoredPhotos(4), { uri: 'file:///new.jpg' }],
      }),
    ).toEqual([]);
  });

  it('rejects a sixth photo', () => {
    const photos = [...buildStoredPhotos(5), { uri: 'file:///new.jpg' }];

    expect(listMessages(boxInputSchema, { photos })).toEqual(['common.validation.tooManyPhotos']);
  });

  it('accepts more than five photos that are already stored', () => {
    expect(listMessages(boxInputSchema, { photos: buildStoredPhotos(7) })).toEqual([]);
  });
});
