export { InviteLinkScreen as default } from '@/screens/signIn/InviteLinkScreen'
