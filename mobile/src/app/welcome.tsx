export { WelcomeScreen as default } from '@/screens/signIn/WelcomeScreen'
