export { CommutesScreen as default } from '@/features/commutes/presentation/screens/commutes-screen';
