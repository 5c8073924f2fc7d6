export { AppFrame as default } from '@/features/shell/app-frame';
export { CrashScreen as ErrorBoundary } from '@/features/shell/dead-ends';
