export { MyPayScreen as default } from '@/screens/stub/MyPayScreen'
