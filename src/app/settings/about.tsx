export { AboutScreen as default } from '@/features/settings/presentation/screens/about-screen';
