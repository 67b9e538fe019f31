export { NewTripScreen as default } from '@/features/travel-requests/trip-screen';
