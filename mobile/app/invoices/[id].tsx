export { InvoiceScreen as default } from '@/features/family/InvoiceScreen';
