export { HistoryScreen as default } from '@/features/cashier/history-screen';
