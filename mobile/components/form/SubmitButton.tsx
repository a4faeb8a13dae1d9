import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';

/** The mutation key of a field's upload. A form waits for it, or it would be saved without its file. */
export const UPLOADING = ['uploading'];

interface Props extends ButtonProps {
  form: { submit(): void; sending: boolean; problem: string | null };
}

/** Sends its form, once, and says above itself why that failed. */
export function SubmitButton({ form, ...button }: Props): ReactNode {
  const uploading = useIsMutating({ mutationKey: UPLOADING }) > 0;
  return (
    <>
      {form.problem ? <Banner tone="bad" text={form.problem} /> : null}
      <Button {...button} busy={form.sending || uploading} onPress={form.submit} />
    </>
  );
}
