export { RoutineEditorScreen as default } from '@/features/routines/presentation/screens/routine-editor-screen';
