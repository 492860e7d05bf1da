export { InviteLinkScreen as default } from '@/screens/invite/InviteLinkScreen'
