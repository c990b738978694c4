export { TravelScreen as default } from '@/features/travel/presentation/screens/travel-screen';
