export { MyDocumentsScreen as default } from '@/screens/documents/MyDocumentsScreen'
