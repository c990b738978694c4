export { RoutinesScreen as default } from '@/features/routines/presentation/screens/routines-screen';
