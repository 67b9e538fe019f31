export { DeliveriesScreen as default } from '@/features/notifications/deliveries-screen';
