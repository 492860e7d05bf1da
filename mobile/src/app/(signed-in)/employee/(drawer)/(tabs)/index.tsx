export { EmployeeHomeScreen as default } from '@/screens/home/EmployeeHomeScreen'
