export { FareSheetScreen as default } from '@/features/fare-sources/fare-sheet-screen';
