export { MyStubScreen as default } from '@/screens/stub/MyStubScreen'
