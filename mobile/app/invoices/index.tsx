export { MyInvoicesScreen as default } from '@/features/family/MyInvoicesScreen';
