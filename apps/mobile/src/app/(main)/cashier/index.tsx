export { CashierScreen as default } from '@/features/cashier/cashier-screen';
