export { OwnerHomeScreen as default } from '@/screens/home/OwnerHomeScreen'
