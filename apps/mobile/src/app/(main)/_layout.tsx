export { MAIN_STACK as unstable_settings } from '@/features/shell/anchor';
export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { MainLayout as default } from '@/features/shell/main-layout';
