import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useValidationMessage } from '../hooks/useValidationMessage';
import { TextField } from './TextField';

/** The character count appears once the text reaches this fraction of `maxLength`. */
const COUNTER_THRESHOLD = 0.8;

interface Props<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** In code points. Longer text gets an error rather than being truncated. */
  maxLength: number;
}

/** A `TextField` bound to react-hook-form, whose schema messages are translation keys. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  maxLength,
  ...textFieldProps
}: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorMessage = useValidationMessage(fieldState.error, { maxLength });
  const length = [...value].length;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      detail={length >= maxLength * COUNTER_THRESHOLD ? `${length} / ${maxLength}` : undefined}
      errorMessage={errorMessage}
      {...textFieldProps}
    />
  );
}
