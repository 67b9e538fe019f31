export { BankAccountsScreen as default } from '@/features/bank-accounts/bank-accounts-screen';
