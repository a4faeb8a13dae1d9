import type { Invoice } from '@belfry/core/family/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Heading, Text } from '@/components/Text';
import { useFormats } from '@/hooks/useConfig';
import { InvoicePill } from '../InvoicePill';
import { useInvoiceLines } from './useInvoiceLines';

/** The amount, then what can be done about it (`children`), then the particulars. */
export function InvoiceCard({ invoice, children }: { invoice: Invoice; children: ReactNode }): ReactNode {
  const formats = useFormats();
  const lines = useInvoiceLines(invoice);
  const paid = invoice.status === 'paid';
  return (
    <>
      <Card style={styles.amount}>
        <IconSquare name={paid ? 'checkmark' : 'receipt-outline'} tone={paid ? 'good' : 'action'} size={64} />
        <Stack gap={2}>
          <Heading variant="display" centred>
            {formats.euros(invoice.amountCents)}
          </Heading>
          <Text variant="small" colour="muted" centred>
            {[invoice.period, invoice.description].filter(Boolean).join('\n')}
          </Text>
        </Stack>
        <View aria-live="polite">
          <InvoicePill status={invoice.status} />
        </View>
      </Card>
      {children}
      <Card style={styles.lines}>
        {lines.map(([label, value]) => (
          <Inline key={label} gap={4} wrap spread>
            <Text variant="small" colour="muted">
              {label}
            </Text>
            <Text variant="label" selectable style={styles.value}>
              {value}
            </Text>
          </Inline>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'center', paddingVertical: 24, gap: 12 },
  lines: { gap: 12 },
  value: { maxWidth: '100%' },
});
