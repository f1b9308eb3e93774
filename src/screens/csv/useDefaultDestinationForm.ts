import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  DESTINATION_FIELDS,
  destinationSchema,
  type Destination,
  type DestinationField,
  type ImportRow,
} from '../../database/import/importRow';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';

export interface MissingField {
  field: DestinationField;
  /** The count of rows in which `field` is empty. */
  rowCount: number;
}

function listMissingFields(rows: ImportRow[]): MissingField[] {
  return DESTINATION_FIELDS.map((field) => ({
    field,
    rowCount: rows.filter((row) => row[field] === '').length,
  })).filter(({ rowCount }) => rowCount > 0);
}

/** The form requires only the fields that at least one of `rows` leaves empty. */
export function useDefaultDestinationForm(rows: ImportRow[]) {
  const currentSpace = useCurrentSpace();
  const missingFields = useMemo(() => listMissingFields(rows), [rows]);

  function getFieldSchema(field: DestinationField) {
    const isMissing = missingFields.some((missing) => missing.field === field);
    return isMissing ? destinationSchema.shape[field] : z.string();
  }

  const form = useForm<Destination>({
    resolver: zodResolver(
      z.object({
        space: getFieldSchema('space'),
        location: getFieldSchema('location'),
        shelf: getFieldSchema('shelf'),
      }),
    ),
    defaultValues: { space: currentSpace?.name ?? '', location: '', shelf: '' },
  });

  return { form, missingFields };
}
