import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { causeText } from '../../i18n/error-text';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A Field bound to react-hook-form. The schema's messages are error codes, which it translates. */
export function FormField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>) {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && causeText(fieldState.error.message)}
      {...rest}
    />
  );
}
