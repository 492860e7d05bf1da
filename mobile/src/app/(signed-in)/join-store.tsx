export { JoinStoreScreen as default } from '@/screens/signIn/JoinStoreScreen'
