export { InviteScreen as default } from '@/screens/staff/InviteScreen'
