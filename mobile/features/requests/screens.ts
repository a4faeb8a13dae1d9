export { MyRequestScreen } from './MyRequestScreen';
export { MyRequestsScreen } from './MyRequestsScreen';
