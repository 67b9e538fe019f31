export { FilingScreen as default } from '@/features/delegations/filing-screen';
