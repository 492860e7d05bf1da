export { SalesScreen as default } from '@/screens/sales/SalesScreen'
