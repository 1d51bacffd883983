import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type * as z from 'zod';
import { useServices } from '../services/ServicesContext';

/**
 * Validates on submit, focuses the first error, and revalidates as the student corrects it.
 * `getSchema` runs at each validation, so a schema can depend on the current store state.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  getSchema: (values: Input) => z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
) {
  const form = useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    resolver: (values, context, options) =>
      zodResolver(getSchema(values))(values, context, options),
  });
  // For `FormProvider`. It never changes, so fields re-render only for the state they subscribe to.
  const [formContext] = useState(() => ({ ...form }));
  const { playHaptic } = useServices();

  function submitForm(onValid: (values: Output) => void | Promise<void>): void {
    const handleValid = (values: Output) => {
      Keyboard.dismiss();
      return onValid(values);
    };
    void form.handleSubmit(handleValid, () => playHaptic('error'))();
  }

  return { form, formContext, submitForm };
}
