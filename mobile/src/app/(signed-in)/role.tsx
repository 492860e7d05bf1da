export { RoleScreen as default } from '@/screens/start/RoleScreen'
