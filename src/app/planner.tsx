export { PlannerScreen as default } from '@/features/planner/presentation/screens/planner-screen';
