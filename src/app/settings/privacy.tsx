export { PrivacyScreen as default } from '@/features/settings/presentation/screens/privacy-screen';
