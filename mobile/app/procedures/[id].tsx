export { ProcedureScreen as default } from '@/features/procedures/ProcedureScreen';
