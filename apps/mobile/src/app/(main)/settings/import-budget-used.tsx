export { BudgetImportScreen as default } from '@/features/budgets/budgets-screen';
