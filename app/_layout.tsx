export { ErrorScreen as ErrorBoundary } from '@/src/components/root/ErrorScreen';
export { RootStack as default } from '@/src/components/root/RootStack';

// Puts the Library beneath Unwrap when a tape launches the app.
export const unstable_settings = { anchor: 'index' };
