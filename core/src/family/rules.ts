import type { Invoice } from './api';

type HasStatus = Pick<Invoice, 'status'>;

/** Whether a card payment can start. Staff can correct an invoice for just as long. */
export const isPayable = ({ status }: HasStatus): boolean => status === 'unpaid' || status === 'failed';

export const isOwed = (invoice: HasStatus): boolean => isPayable(invoice) || invoice.status === 'pending';
