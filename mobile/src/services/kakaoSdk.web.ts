/** Kakao's web SDK is a script on its own CDN. A browser signs in on Kakao's page instead. */
export const loadKakaoSdk = (): Promise<null> => Promise.resolve(null)
