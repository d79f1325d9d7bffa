import '@/global.css';

export { CrashScreen as ErrorBoundary } from '@/components/app/crash-screen';
export { RootNavigator as default } from '@/components/app/root-navigator';

/** Keeps the tabs under a screen that a link opens directly, so that Back leads to Map. */
export const unstable_settings = { anchor: '(tabs)' };
