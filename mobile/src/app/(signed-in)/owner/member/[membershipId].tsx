export { MemberScreen as default } from '@/screens/staff/MemberScreen'
