import type { ComponentProps, ReactNode } from 'react';
import { type FieldPathByValue, useController } from 'react-hook-form';
import type { SectionForm } from '../../../hooks/profile/useSectionForm';
import type { Draft } from '../../../store/profileDrafts';
import { TextField } from '../../ui';

interface FormFieldProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'ref'> {
  form: SectionForm;
  name: FieldPathByValue<Draft, string | undefined>;
}

/** A text field of a section's form, with its error beside it. */
export function FormField({ form, name, ...look }: FormFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      {...look}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}
