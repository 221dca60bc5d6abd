export { AppShell as default } from '@/features/shell/app-shell';
export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

/** A screen opened by a link has the Library behind it. */
export const unstable_settings = { anchor: '(tabs)' };
