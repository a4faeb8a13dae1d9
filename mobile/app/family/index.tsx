export { FirstTab as default } from '@/features/family/FirstTab';
