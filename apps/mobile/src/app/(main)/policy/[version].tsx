export { PolicyVersionScreen as default } from '@/features/policy/policy-reader';
