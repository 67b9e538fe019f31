export { PolicyScreen as default } from '@/features/policy/policy-reader';
