import { z } from 'zod';
import { boxFieldsSchema, locationInputSchema, spaceInputSchema } from '../inputSchemas';

export const destinationSchema = z.object({
  space: spaceInputSchema.shape.name,
  location: locationInputSchema.shape.name,
  shelf: boxFieldsSchema.shape.shelf,
});
/** Where a box is stored, with its Space and Location given by name. */
export type Destination = z.infer<typeof destinationSchema>;
export type DestinationField = keyof Destination;
export const DESTINATION_FIELDS = destinationSchema.keyof().options;

/** An empty destination field takes its value from the import's default destination. */
export const importFieldsSchema = boxFieldsSchema.omit({ locationId: true }).extend({
  space: z.literal('').or(destinationSchema.shape.space),
  location: z.literal('').or(destinationSchema.shape.location),
  shelf: z.literal('').or(destinationSchema.shape.shelf),
});
export type ImportFields = z.infer<typeof importFieldsSchema>;
export type ImportField = keyof ImportFields;
export const IMPORT_FIELDS = importFieldsSchema.keyof().options;

export interface ImportRow extends ImportFields {
  rowNumber: number;
}

/** Removes differences of case, spacing and Unicode composition. */
export function normalizeForComparison(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase();
}

export function buildComparisonKey(values: ImportFields, fields: ImportField[]): string {
  return normalizeForComparison(fields.map((field) => values[field]).join('\0'));
}
