export { LinesScreen as default } from '@/features/lines/presentation/screens/lines-screen';
