export { noteName, switchCompany, useCompany, useMe, useSession } from './session-store';
export { resetPassword, signIn, signOut, signUp } from './sign-in';
