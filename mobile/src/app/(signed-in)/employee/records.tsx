export { MyRecordsScreen as default } from '@/screens/attendance/MyRecordsScreen'
