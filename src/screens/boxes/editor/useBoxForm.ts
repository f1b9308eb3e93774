import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { boxInputSchema, type BoxInput } from '../../../database/inputSchemas';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';

/** The form state of the Box Editor. `draft` holds recovered edits on top of `defaultValues`. */
export function useBoxForm(defaultValues: BoxInput, draft: BoxInput | undefined) {
  const form = useForm({ resolver: zodResolver(boxInputSchema), defaultValues });
  const allowRemoval = useUnsavedChangesGuard(form.formState.isDirty);
  const { reset } = form;

  useEffect(() => {
    if (draft) reset(draft, { keepDefaultValues: true });
  }, [draft, reset]);

  return { form, allowRemoval };
}
