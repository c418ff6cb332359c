import { LIMITS, reasonBody } from '@founder-video/contract';
import { useEffect } from 'react';
import { z } from 'zod';
import {
  FormField,
  Sheet,
  SubmitButton,
  type ButtonProps,
  type SheetProps,
  type TextFieldProps,
} from '@/components/ui';
import { useServerForm } from '@/hooks/useServerForm';

interface PromptSheetProps<Answer> extends Omit<SheetProps, 'footer'> {
  schema: z.ZodType<Answer, string>;
  /** The answer that stands, when the question is whether to change it. */
  current?: string;
  field: TextFieldProps;
  button: ButtonProps;
  send: (answer: Answer) => Promise<unknown>;
}

/** Asks for one value and sends it. What was typed stays until it has been sent. */
export function PromptSheet<Answer>({
  schema,
  current = '',
  field,
  button,
  send,
  ...sheet
}: PromptSheetProps<Answer>) {
  const form = useServerForm<{ answer: string }, { answer: Answer }>({
    schema: z.object({ answer: schema }) as z.ZodType<{ answer: Answer }, { answer: string }>,
    defaultValues: { answer: current },
    send: ({ answer }) => send(answer).then(finish),
  });

  const { reset } = form;
  useEffect(() => reset({ answer: current }), [reset, current]);

  function finish(): void {
    sheet.onClose();
    reset();
  }

  return (
    <Sheet {...sheet} footer={<SubmitButton form={form} {...button} />}>
      <FormField control={form.control} name="answer" {...field} />
    </Sheet>
  );
}

type ReasonSheetProps = Omit<PromptSheetProps<string>, 'schema' | 'field' | 'button'>;

export function ReasonSheet({ action, ...sheet }: ReasonSheetProps & { action: string }) {
  return (
    <PromptSheet
      schema={reasonBody.shape.reason}
      field={{ label: 'Reason', limit: LIMITS.reason, multiline: true }}
      button={{ label: action, variant: 'danger' }}
      {...sheet}
    />
  );
}
