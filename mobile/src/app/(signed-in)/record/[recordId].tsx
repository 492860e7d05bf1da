export { RecordScreen as default } from '@/screens/attendance/RecordScreen'
