export { TripScreen as default } from '@/features/travel-requests/trip-screen';
