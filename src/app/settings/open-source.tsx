export { OpenSourceScreen as default } from '@/features/settings/presentation/screens/open-source-screen';
