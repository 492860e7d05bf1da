export { NotificationsScreen as default } from '@/screens/inbox/NotificationsScreen'
