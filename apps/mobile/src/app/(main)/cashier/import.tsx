export { AdvanceImportScreen as default } from '@/features/advances/advance-import-screen';
