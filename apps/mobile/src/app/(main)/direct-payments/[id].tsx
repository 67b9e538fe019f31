export { DirectPaymentScreen as default } from '@/features/direct-payments/direct-payment-view';
