import { z } from 'zod';

import { epochMillisecondsSchema, uuidSchema } from '../validation.js';

/** `maxLength` counts code points. A NUL or a lone surrogate fails a batch in PostgreSQL. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'Expected text without NUL or lone surrogates',
    );
}

const nameSchema = createTextSchema(60).min(1);

const spaceFieldsSchema = z
  .object({ name: nameSchema, createdAt: epochMillisecondsSchema })
  .meta({ id: 'SpaceFields' });

const locationFieldsSchema = z
  .object({
    spaceId: uuidSchema,
    name: nameSchema,
    note: createTextSchema(500).nullable(),
    sortOrder: z.int(),
  })
  .meta({ id: 'LocationFields' });

const boxFieldsSchema = z
  .object({
    locationId: uuidSchema,
    name: nameSchema,
    shelf: createTextSchema(40),
    description: createTextSchema(2000),
    notes: createTextSchema(2000),
    createdAt: epochMillisecondsSchema,
  })
  .meta({ id: 'BoxFields' });

const photoFieldsSchema = z
  .object({
    boxId: uuidSchema,
    sortOrder: z.int(),
    width: z.int().min(1),
    height: z.int().min(1),
  })
  .meta({ id: 'PhotoFields', description: 'The id of a photo is also its media id.' });

const labelReferenceFieldsSchema = z
  .object({
    method: z.enum(['qr', 'visual', 'text']),
    qrPayload: createTextSchema(100).nullable(),
    iconKey: createTextSchema(100).nullable(),
    referenceImageId: uuidSchema.nullable().describe('A media id, new for every image.'),
    visualHash: z
      .string()
      .regex(/^[0-9a-f]{16}$/)
      .nullable(),
    text: createTextSchema(100).nullable(),
    // Unicode normalisation expands one code point to as many as 18.
    normalizedText: createTextSchema(1800).nullable(),
  })
  .meta({ id: 'LabelReferenceFields', description: 'The id of a label is the id of its box.' });

const versionShape = {
  id: uuidSchema,
  updatedAt: epochMillisecondsSchema.describe('Epoch milliseconds. The later value wins.'),
  changeId: uuidSchema.describe('New on each edit. At equal updatedAt the greater string wins.'),
};

/** The schema of a record type whose tombstone keeps its fields. */
function createContainerSchema<Type extends string, Fields extends z.ZodType>(
  type: Type,
  fields: Fields,
) {
  return z.object({ type: z.literal(type), ...versionShape, deleted: z.boolean(), fields });
}

/** The schema of a record type whose tombstone has `fields: null`. */
function createErasableSchema<Type extends string, Fields extends z.ZodType>(
  type: Type,
  fields: Fields,
) {
  const shape = { type: z.literal(type), ...versionShape };
  return z.discriminatedUnion('deleted', [
    z.object({ ...shape, deleted: z.literal(false), fields }),
    z.object({ ...shape, deleted: z.literal(true), fields: z.null() }),
  ]);
}

export const syncRecordSchema = z
  .discriminatedUnion('type', [
    createContainerSchema('space', spaceFieldsSchema).meta({ id: 'SpaceRecord' }),
    createContainerSchema('location', locationFieldsSchema).meta({ id: 'LocationRecord' }),
    createErasableSchema('box', boxFieldsSchema).meta({ id: 'BoxRecord' }),
    createErasableSchema('photo', photoFieldsSchema).meta({ id: 'PhotoRecord' }),
    createErasableSchema('labelReference', labelReferenceFieldsSchema).meta({
      id: 'LabelReferenceRecord',
    }),
  ])
  .meta({
    id: 'SyncRecord',
    description:
      'Identified by type and id. A Space or Location tombstone keeps its fields; any other tombstone has `fields: null`. String lengths count code points.',
  });

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RecordType = SyncRecord['type'];
