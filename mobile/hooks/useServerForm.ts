import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, messageOf } from '@/services/apiError';

interface ServerFormOptions<Input extends FieldValues, Output extends FieldValues> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  send: (values: Output) => Promise<unknown>;
}

export type ServerForm<Input extends FieldValues, Output extends FieldValues> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  submit: () => void;
  isSending: boolean;
  /** A failure that belongs to no one field. */
  error: string | undefined;
};

export type FormOf<Schema extends z.ZodObject> = ServerForm<z.input<Schema>, z.output<Schema>>;

/** A form that is checked by the server's own schema, and shows a refusal beside the field at fault. */
export function useServerForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  send,
}: ServerFormOptions<Input, Output>): ServerForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  function showFailure(failure: unknown) {
    const refusals = Object.entries(failure instanceof ApiError ? failure.fields : {}).filter(
      ([name]) => name in defaultValues,
    );
    for (const [name, message] of refusals) form.setError(name as Path<Input>, { message });
    if (refusals.length === 0) form.setError('root', { message: messageOf(failure) });
  }

  function submit() {
    if (!isSubmitting) void form.handleSubmit((values) => send(values).catch(showFailure))();
  }

  return { ...form, submit, isSending: isSubmitting, error: errors.root?.message };
}
