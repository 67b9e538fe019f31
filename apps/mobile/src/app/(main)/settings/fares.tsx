export { FareSourcesScreen as default } from '@/features/fare-sources/fare-sources-screen';
