export { MyRequestsScreen as default } from '@/screens/requests/MyRequestsScreen'
