import '../global.css';
import '@/lib/i18n';
import { startCrashReports } from '@/lib/crash-reports';

startCrashReports();

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { RootLayout as default } from '@/features/shell/root-layout';
