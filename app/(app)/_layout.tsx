export { SignedInLayout as default } from '@/features/navigation/SignedInLayout';

// Keeps Home under a screen that a link opens, so that Back leads there.
export const unstable_settings = { anchor: '(tabs)' };
