export { FlowsScreen as default } from '@/features/flows/flows-screen';
