export { StoreDetailsScreen as default } from '@/screens/storeDetails/StoreDetailsScreen'
