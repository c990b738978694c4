export { AnnouncementsScreen as default } from '@/features/announcements/presentation/screens/announcements-screen';
