import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps extends ButtonProps {
  form: { submit: () => void; isSending: boolean; error: string | undefined };
}

/** A form's main button, with any failure right above it. Pressing again is the retry. */
export function SubmitButton({ form, ...button }: SubmitButtonProps) {
  return (
    <>
      {form.error ? <Notice tone="danger">{form.error}</Notice> : null}
      <Button loading={form.isSending} onPress={form.submit} {...button} />
    </>
  );
}
