export { ScanScreen as default } from '@/screens/clock/ScanScreen'
