export { EditStoreScreen as default } from '@/screens/storeDetails/EditStoreScreen'
