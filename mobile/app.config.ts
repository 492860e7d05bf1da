// The variables that this reads are listed in docs/deploy.md.
import { relative, resolve } from 'node:path'
import type { ConfigContext, ExpoConfig } from 'expo/config'
import { version } from './package.json'

type Plugins = NonNullable<ExpoConfig['plugins']>

/** Raise it when a native package or this file's native settings change: an update reaches only builds of its own runtime. */
const RUNTIME_VERSION = '2'

const BRAND = '#1b5fa7'

function setting(name: string): string | undefined {
    const value = (process.env as Record<string, string | undefined>)[name]
    return value === '' ? undefined : value
}

// What an iPhone shows when it asks.
const english = {
    NSLocationWhenInUseUsageDescription:
        'Your location is read once when you clock in or out, to check that you are at the store, and when an owner sets the store’s pin.',
    NSCameraUsageDescription:
        'The camera scans the store’s QR code when you clock in or out.',
    NSPhotoLibraryUsageDescription:
        'Choose a photo of a contract or a health certificate to keep with your documents.',
    NSContactsUsageDescription:
        'Choose a person to invite to your store. Your contacts are not uploaded.',
    NSCalendarsUsageDescription:
        'Your shifts are added to your calendar, and corrected there when they change.',
    // The location library links the motion API, and the App Store refuses a binary that gives no purpose for it.
    NSMotionUsageDescription:
        'The location library can read motion. This app never asks for it.',
}

const korean: typeof english = {
    NSLocationWhenInUseUsageDescription:
        '출퇴근할 때 매장에 있는지 확인하고 매장 위치를 정하기 위해 위치를 한 번만 확인해요.',
    NSCameraUsageDescription:
        '출퇴근할 때 매장 QR 코드를 스캔하는 데 카메라를 사용해요.',
    NSPhotoLibraryUsageDescription:
        '근로계약서나 보건증 사진을 골라 내 서류에 보관해요.',
    NSContactsUsageDescription:
        '매장에 초대할 사람을 골라요. 연락처는 서버로 보내지 않아요.',
    NSCalendarsUsageDescription:
        '내 근무를 캘린더에 추가하고, 근무가 바뀌면 함께 고쳐요.',
    NSMotionUsageDescription:
        '위치 기능에 포함된 항목이에요. 이 앱은 동작 정보를 요청하지 않아요.',
}

const localeOf = (name: string, texts: typeof english) => ({
    ios: {
        ...texts,
        NSCalendarsFullAccessUsageDescription:
            texts.NSCalendarsUsageDescription,
        CFBundleDisplayName: name,
    },
    android: { app_name: name },
})

// The template and the libraries ask for these, and the app uses none.
const UNUSED_PERMISSIONS = [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.WRITE_CONTACTS',
    'com.google.android.c2dm.permission.RECEIVE',
]

const cameraOptions = {
    cameraPermission: english.NSCameraUsageDescription,
    microphonePermission: false,
}

const permissionPlugins: Plugins = [
    ['expo-secure-store', { faceIDPermission: false }],
    [
        'expo-location',
        {
            locationWhenInUsePermission:
                english.NSLocationWhenInUseUsageDescription,
            locationAlwaysAndWhenInUsePermission: false,
            locationAlwaysPermission: false,
            motionUsagePermission: english.NSMotionUsageDescription,
        },
    ],
    ['expo-camera', { ...cameraOptions, recordAudioAndroid: false }],
    [
        'expo-image-picker',
        {
            ...cameraOptions,
            photosPermission: english.NSPhotoLibraryUsageDescription,
        },
    ],
    [
        'expo-contacts',
        { contactsPermission: english.NSContactsUsageDescription },
    ],
    [
        'expo-calendar',
        {
            calendarPermission: english.NSCalendarsUsageDescription,
            remindersPermission: false,
        },
    ],
]

const lookPlugins: Plugins = [
    '@react-native-vector-icons/material-design-icons',
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    [
        'expo-splash-screen',
        {
            image: './assets/splash.png',
            imageWidth: 160,
            backgroundColor: '#f9f9ff',
            dark: { backgroundColor: '#0f141c' },
        },
    ],
]

const kakaoTalkPlugin = (nativeAppKey: string): Plugins[number] => [
    '@react-native-kakao/core',
    {
        nativeAppKey,
        android: { authCodeHandlerActivity: true },
        ios: { handleKakaoOpenUrl: true },
    },
]

// Kakao's SDK is linked with or without a key, and its plugin does not add this repository.
const KAKAO_MAVEN = 'https://devrepo.kakao.com/nexus/content/groups/public/'

/** Updates are on only with a certificate, so a phone never runs an unsigned one. */
function updatesOf(projectRoot: string, server?: URL): ExpoConfig['updates'] {
    const certificate = setting('UPDATE_CERTIFICATE')
    if (!server || !certificate) return { enabled: false }
    return {
        url: `${server.origin}/updates/manifest`,
        // The app checks by itself, so that it can offer the restart.
        checkAutomatically: 'ON_ERROR_RECOVERY',
        codeSigningCertificate: relative(
            projectRoot,
            resolve(projectRoot, certificate),
        ),
        codeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
    }
}

function publicUrl(): URL | undefined {
    const text = setting('PUBLIC_URL')
    if (text && !URL.canParse(text))
        throw new Error('PUBLIC_URL must look like https://staff.example.com')
    return text ? new URL(text) : undefined
}

export default ({ projectRoot }: ConfigContext): ExpoConfig => {
    const server = publicUrl()
    const linkHosts = server?.protocol === 'https:' ? [server.hostname] : []
    const appId = setting('APP_ID') ?? 'com.example.parttimestaff'
    const buildNumber = setting('BUILD_NUMBER') ?? '1'
    const kakaoNativeAppKey = setting('KAKAO_NATIVE_APP_KEY')
    return {
        name: 'Part Time Staff',
        slug: 'part-time-staff',
        scheme: 'parttimestaff',
        version,
        runtimeVersion: RUNTIME_VERSION,
        orientation: 'portrait',
        icon: './assets/icon.png',
        userInterfaceStyle: 'automatic',
        // The base path is for the web export alone: it would leak into the phones' bundles.
        experiments: { reactCompiler: true, baseUrl: setting('WEB_BASE') },
        web: { output: 'single', favicon: './assets/icon.png' },
        extra: { serverUrl: server?.origin, kakaoNativeAppKey },
        updates: updatesOf(projectRoot, server),
        locales: {
            en: localeOf('Part Time Staff', english),
            ko: localeOf('알바 관리', korean),
        },
        ios: {
            bundleIdentifier: appId,
            buildNumber,
            appleTeamId: setting('APPLE_TEAM_ID'),
            associatedDomains: linkHosts.map((host) => `applinks:${host}`),
        },
        android: {
            package: appId,
            versionCode: Number(buildNumber),
            // The offline copy holds wages, which should not go into a cloud backup.
            allowBackup: false,
            adaptiveIcon: {
                foregroundImage: './assets/adaptive-icon.png',
                monochromeImage: './assets/adaptive-icon.png',
                backgroundColor: BRAND,
            },
            blockedPermissions: UNUSED_PERMISSIONS,
            intentFilters: linkHosts.map((host) => ({
                action: 'VIEW',
                autoVerify: true,
                category: ['BROWSABLE', 'DEFAULT'],
                data: { scheme: 'https', host, pathPrefix: '/join/' },
            })),
        },
        plugins: [
            './src/plugins/withoutRemotePush',
            'expo-router',
            'expo-background-task',
            ...permissionPlugins,
            ...lookPlugins,
            [
                'expo-build-properties',
                {
                    android: { extraMavenRepos: [KAKAO_MAVEN] },
                    // Built with the iOS 27 SDK, an app with no scene manifest stops at launch.
                    ios: { enableSceneSupport: true },
                },
            ],
            ...(kakaoNativeAppKey ? [kakaoTalkPlugin(kakaoNativeAppKey)] : []),
        ],
    }
}
