export { RootLayout as default } from '@/bootstrap/root-layout';

/** A screen opened by a link or a notification has Home beneath it. */
export const unstable_settings = { anchor: 'index' };
