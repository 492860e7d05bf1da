import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const env = process.env as Record<string, string | undefined>

export default (): ExpoConfig => ({
    name: 'Part Time Staff',
    slug: 'part-time-staff',
    scheme: 'parttimestaff',
    version,
    orientation: 'portrait',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    // The base path is for the web export alone: it would leak into the phones' bundles.
    experiments: { reactCompiler: true, baseUrl: env.WEB_BASE },
    web: { output: 'single', favicon: './assets/icon.png' },
    extra: { serverUrl: env.PUBLIC_URL },
    plugins: ['expo-router', 'expo-localization', 'expo-secure-store'],
})
