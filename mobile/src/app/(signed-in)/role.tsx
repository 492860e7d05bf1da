export { RoleScreen as default } from '@/screens/signIn/RoleScreen'
