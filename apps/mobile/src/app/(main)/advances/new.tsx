export { NewAdvanceScreen as default } from '@/features/advances/advance-screen';
