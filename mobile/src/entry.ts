// The system can start the app in the background with no screen, and so with no route loaded.
import '@/push/backgroundPoll'
import 'expo-router/entry'
