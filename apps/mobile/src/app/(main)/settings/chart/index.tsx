export { ChartScreen as default } from '@/features/chart/chart-screen';
