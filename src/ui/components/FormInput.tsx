import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import {Input, type InputProps} from './Input';

interface Props<Values extends FieldValues> extends InputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** An Input bound to a react-hook-form field. */
export function FormInput<Values extends FieldValues>({
  control,
  name,
  ...props
}: Props<Values>) {
  const {field, fieldState} = useController({control, name});
  return (
    <Input
      ref={field.ref}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
