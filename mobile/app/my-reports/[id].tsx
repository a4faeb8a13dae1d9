export { MyReportScreen as default } from '@/features/reports/MyReportScreen';
