export { SearchScreen as default } from '@/features/search/presentation/screens/search-screen';
