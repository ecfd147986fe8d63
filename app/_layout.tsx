export { ErrorScreen as ErrorBoundary } from '@/components/navigation/ErrorScreen';
export { RootLayout as default } from '@/components/navigation/RootLayout';
