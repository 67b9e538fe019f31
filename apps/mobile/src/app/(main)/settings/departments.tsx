export { DepartmentsScreen as default } from '@/features/departments/departments-screen';
