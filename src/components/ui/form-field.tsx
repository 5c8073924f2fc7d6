import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

type Props<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>;

/** A TextField in a react-hook-form form, with its rule's message beside it. */
export function FormField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, rules, ...rest } = props;
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? rest.error}
    />
  );
}
