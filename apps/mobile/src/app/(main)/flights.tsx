export { LegFlightsScreen as default } from '@/features/travel-requests/leg-flights-screen';
