export { EditStoreScreen as default } from '@/screens/store/EditStoreScreen'
