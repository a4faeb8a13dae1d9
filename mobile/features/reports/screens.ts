export { MyReportScreen } from './MyReportScreen';
export { MyReportsScreen } from './MyReportsScreen';
export { ReportScreen } from './ReportScreen';
