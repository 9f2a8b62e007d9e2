import { useRef, useState } from 'react';
import * as v from 'valibot';
import type { Focusable } from '../ui/text-field.tsx';
import { isRefusal } from './failures.ts';
import { useOnline } from './reachability.ts';
import { useDataStrings, useFailureMessage } from './strings.ts';

interface Options<Values, Output> {
  /** The contract's own schema, so that the form and the server refuse the same things. */
  schema: v.GenericSchema<unknown, Output>;
  initial: Values;
  onSubmit(output: Output): Promise<unknown>;
  /** Words for a failure that the usual ones would not suit. */
  explain?(error: unknown): string | undefined;
  /** Set when `onSubmit` only writes to the device. */
  worksOffline?: boolean;
}

export function useForm<Values extends object, Output>({
  schema,
  initial,
  onSubmit,
  explain,
  worksOffline = false,
}: Options<Values, Output>) {
  const t = useDataStrings();
  const isOnline = useOnline();
  const getFailureMessage = useFailureMessage();
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Partial<Record<string, string>>>({});
  const [failure, setFailure] = useState<string>();
  const [busy, setBusy] = useState(false);
  const submitting = useRef(false);
  const fields = useRef(new Map<string, Focusable | null>()).current;

  /** Leads to the first field with a problem. One that belongs to no field is shown as the failure. */
  function showProblems(problems: [path: string, message: string][]) {
    const byField = Object.fromEntries(
      problems.map(([path, message]) => [path.split('.')[0], message]).reverse(),
    ) as typeof errors;
    const first = [...fields.keys()].find((name) => byField[name]);
    setErrors(byField);
    if (first) fields.get(first)?.focus();
    else setFailure(problems[0]?.[1]);
  }

  async function submit() {
    if (submitting.current) return;
    setFailure(undefined);
    const result = v.safeParse(schema, values);
    if (!result.success)
      return showProblems(result.issues.map((issue) => [v.getDotPath(issue) ?? '', issue.message]));

    setErrors({});
    setBusy((submitting.current = true));
    try {
      await onSubmit(result.output);
    } catch (error) {
      if (isRefusal(error) && error.data?.fields) showProblems(Object.entries(error.data.fields));
      else setFailure(explain?.(error) ?? getFailureMessage(error));
    } finally {
      setBusy((submitting.current = false));
    }
  }

  function set(change: Partial<Values> | ((current: Values) => Partial<Values>)) {
    setValues((current) => ({
      ...current,
      ...(typeof change === 'function' ? change(current) : change),
    }));
    setErrors({});
  }

  /** Spread onto a field: its value, its error and the way to change it. */
  function field<Name extends keyof Values & string>(name: Name) {
    if (!fields.has(name)) fields.set(name, null);
    return {
      value: values[name],
      error: errors[name],
      onChange: (value: Values[Name]) => set({ [name]: value } as unknown as Partial<Values>),
    };
  }

  /** The same for a text field, which also takes the focus when it holds the first error. */
  function textField<Name extends keyof Values & string>(name: Name) {
    return { ...field(name), ref: (input: Focusable | null) => void fields.set(name, input) };
  }

  const disabledReason = isOnline || worksOffline ? undefined : t('submitNeedsConnection');
  return {
    values,
    set,
    field,
    textField,
    submit: () => void submit(),
    busy,
    failure,
    disabledReason,
  };
}
