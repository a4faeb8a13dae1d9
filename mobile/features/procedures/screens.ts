export { ProcedureScreen } from './ProcedureScreen';
export { ProceduresScreen } from './ProceduresScreen';
