export { InvoicesTab as default } from '@/features/family/InvoicesTab';
