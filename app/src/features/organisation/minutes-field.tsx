import type { Ref } from 'react';
import type { FieldProps } from '../../ui/field.tsx';
import { type Focusable, TextField } from '../../ui/text-field.tsx';

interface Props extends FieldProps {
  /** Text that is not a whole number stays a string, which the form's schema rejects. */
  value: number | string;
  ref?: Ref<Focusable>;
  onChange: (value: number | string) => void;
}

export function MinutesField({ value, onChange, ...field }: Props) {
  return (
    <TextField
      {...field}
      inputMode="numeric"
      value={String(value)}
      onChange={(text) => onChange(/^\d{1,9}$/.test(text) ? Number(text) : text)}
    />
  );
}
