export { SignUpScreen as default } from '@/features/accounts/sign-in-screen';
