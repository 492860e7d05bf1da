export { LiveCodeScreen as default } from '@/screens/qr/LiveCodeScreen'
