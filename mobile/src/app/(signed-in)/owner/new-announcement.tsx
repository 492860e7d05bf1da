export { NewAnnouncementScreen as default } from '@/screens/announcements/NewAnnouncementScreen'
