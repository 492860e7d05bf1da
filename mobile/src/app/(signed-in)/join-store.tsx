export { JoinStoreScreen as default } from '@/screens/start/JoinStoreScreen'
