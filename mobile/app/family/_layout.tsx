export { FamilyTabs as default } from '@/features/family/FamilyTabs';
