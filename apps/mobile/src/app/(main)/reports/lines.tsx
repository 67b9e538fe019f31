export { ReportLinesScreen as default } from '@/features/reports/report-lines-screen';
