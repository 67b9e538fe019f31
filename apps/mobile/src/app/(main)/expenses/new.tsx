export { NewExpenseScreen as default } from '@/features/lines/new-expense-screen';
