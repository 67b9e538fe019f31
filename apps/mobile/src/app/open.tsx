export { OpenScreen as default } from '@/features/notifications/open-screen';
