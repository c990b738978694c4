export { CommuteEditorScreen as default } from '@/features/commutes/presentation/screens/commute-editor-screen';
