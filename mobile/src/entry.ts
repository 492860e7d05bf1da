// The system can start the app in the background with no screen, and so with no route loaded.
import './services/backgroundPoll'
import 'expo-router/entry'
