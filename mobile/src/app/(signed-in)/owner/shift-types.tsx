export { ShiftTypesScreen as default } from '@/screens/schedule/ShiftTypesScreen'
