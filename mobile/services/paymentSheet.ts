import type { PaymentSession } from '@belfry/core/payments/session';
import type { ComponentType } from 'react';

export interface PaymentSheetProps {
  session: PaymentSession;
  /** The processor has taken a card, good or bad. The app learns which from the server, never from the sheet. */
  onSubmitted(): void;
  /** The sheet ended in any other way. */
  onClosed(): void;
}

/** A processor's card sheet. It is open while it is rendered, and card details go from it to the processor alone. */
export type PaymentSheet = ComponentType<PaymentSheetProps>;
