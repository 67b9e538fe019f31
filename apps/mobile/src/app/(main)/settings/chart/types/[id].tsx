export { TypeScreen as default } from '@/features/chart/editor/type-screen';
