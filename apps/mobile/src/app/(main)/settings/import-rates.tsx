export { RateImportScreen as default } from '@/features/rates/rates-screen';
