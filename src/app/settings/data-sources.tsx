export { DataSourcesScreen as default } from '@/features/settings/presentation/screens/data-sources-screen';
