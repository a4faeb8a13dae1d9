import type { ReactNode } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet. It is open while it is rendered: `{open && <Sheet … />}`. */
export function Sheet({ children, ...frame }: SheetProps): ReactNode {
  return (
    <SheetFrame {...frame}>
      {children}
      <ConfirmSheet />
    </SheetFrame>
  );
}
