export { DelegationsScreen as default } from '@/features/delegations/delegations-screen';
