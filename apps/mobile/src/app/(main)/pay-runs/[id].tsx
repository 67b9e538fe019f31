export { PayRunScreen as default } from '@/features/pay-runs/pay-run-screen';
