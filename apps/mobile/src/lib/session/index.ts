export { switchCompany, useCompany, useMe, useSession } from './session-store';
export { signIn, signOut, signUp } from './sign-in';
