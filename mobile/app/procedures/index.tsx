export { ProceduresScreen as default } from '@/features/procedures/ProceduresScreen';
