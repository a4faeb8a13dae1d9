export { BookingsTab as default } from '@/features/family/BookingsTab';
