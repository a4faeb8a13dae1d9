import type { ReactNode } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { FieldNote } from './form/fieldNote';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet. It is open while it is rendered: `{open && <Sheet … />}`. */
export function Sheet({ children, ...frame }: SheetProps): ReactNode {
  return (
    <SheetFrame {...frame}>
      {/* A field's error is not about the boxes in the sheet that it opens. */}
      <FieldNote value={{}}>{children}</FieldNote>
      <ConfirmSheet />
    </SheetFrame>
  );
}
