import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { textSize } from '../theme/text-scale';
import { Text, useInk } from './Text';
import { useReportError } from './WrongFieldNotice';

interface Labelling {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: Labelling & { children: ReactNode }): ReactElement {
  useReportError(label, error);
  return (
    <View className="gap-1.5">
      <Text variant="smallLabel">{label}</Text>
      {children}
      {error ? (
        <Text variant="smallLabel" tone="red" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

type Props = Labelling & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, onBlur, ...input }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-danger' : focused ? 'border-brand' : 'border-outline';
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={useInk('secondary')}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={`rounded-md border bg-card px-3.5 py-3 font-regular text-ink web:outline-none ${border} ${input.multiline ? 'max-h-40 min-h-[88px]' : 'min-h-12'}`}
        style={textSize(15)}
        {...input}
      />
    </Labelled>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<Props, 'error' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A `TextField` bound to a React Hook Form field that holds a string. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}
