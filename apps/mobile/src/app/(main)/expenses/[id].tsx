export { ExpenseScreen as default } from '@/features/lines/expense-screen';
