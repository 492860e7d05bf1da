export { PosterScreen as default } from '@/screens/qr/PosterScreen'
