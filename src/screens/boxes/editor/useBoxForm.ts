import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { boxInputSchema, type BoxInput } from '../../../database/inputSchemas';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { DraftTarget } from './draftStorage';
import { usePhotoPicking } from './usePhotoPicking';

/** The form state of the Box Editor. `draft` holds recovered edits on top of `defaultValues`. */
export function useBoxForm(
  target: DraftTarget,
  defaultValues: BoxInput,
  draft: BoxInput | undefined,
) {
  const form = useForm({ resolver: zodResolver(boxInputSchema), defaultValues });
  const { formState, reset } = form;
  const photoPicking = usePhotoPicking(form, target);
  const isPickPending = photoPicking.pendingSource !== null;
  const allowRemoval = useUnsavedChangesGuard(
    formState.isDirty || isPickPending,
    formState.isSubmitting,
  );

  useEffect(() => {
    if (draft) reset(draft, { keepDefaultValues: true, keepFieldsRef: true });
  }, [draft, reset]);

  return { form, photoPicking, isPickPending, allowRemoval };
}
