export { ChartImportScreen as default } from '@/features/chart/chart-imports';
