import Constants from 'expo-constants'

type KakaoUser = typeof import('@react-native-kakao/user')

/** Null when the app was built without Kakao's native key; the SDK is then never loaded. */
export async function loadKakaoSdk(): Promise<KakaoUser | null> {
    const key: unknown = Constants.expoConfig?.extra?.kakaoNativeAppKey
    if (typeof key !== 'string') return null
    const { initializeKakaoSDK } = await import('@react-native-kakao/core')
    await initializeKakaoSDK(key)
    return import('@react-native-kakao/user')
}
