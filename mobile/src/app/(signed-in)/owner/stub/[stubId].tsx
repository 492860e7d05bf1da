export { ReviewScreen as default } from '@/screens/payroll/ReviewScreen'
