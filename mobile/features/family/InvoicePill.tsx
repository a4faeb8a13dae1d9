import type { Invoice } from '@belfry/core/family/api';
import { invoiceStatusLabels } from '@belfry/core/family/labels';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/constants/theme';
import { useLanguage } from '@/store/languageStore';

const tones: Record<Invoice['status'], Tone> = {
  unpaid: 'warning',
  pending: 'action',
  paid: 'good',
  failed: 'bad',
  withdrawn: 'neutral',
};

export function InvoicePill({ status }: Pick<Invoice, 'status'>): ReactNode {
  return <Pill tone={tones[status]} label={invoiceStatusLabels[status][useLanguage()]} />;
}
