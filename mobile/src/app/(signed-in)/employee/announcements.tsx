export { MyAnnouncementsScreen as default } from '@/screens/announcements/MyAnnouncementsScreen'
