export { StoreDetailsScreen as default } from '@/screens/store/StoreDetailsScreen'
