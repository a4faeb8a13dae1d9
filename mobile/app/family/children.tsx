export { ChildrenTab as default } from '@/features/family/ChildrenTab';
