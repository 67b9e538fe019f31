export { PayingAccountsScreen as default } from '@/features/payments/paying-accounts-screen';
