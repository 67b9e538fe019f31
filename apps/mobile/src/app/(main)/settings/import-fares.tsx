export { FareImportScreen as default } from '@/features/fare-sources/fare-sheet-screen';
