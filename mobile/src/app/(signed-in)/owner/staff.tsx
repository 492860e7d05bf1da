export { StaffScreen as default } from '@/screens/staff/StaffScreen'
