export { CreateStoreScreen as default } from '@/screens/store/CreateStoreScreen'
