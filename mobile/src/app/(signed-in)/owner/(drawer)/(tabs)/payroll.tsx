export { PayrollScreen as default } from '@/screens/payroll/PayrollScreen'
