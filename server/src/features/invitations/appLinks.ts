import type { FastifyInstance } from 'fastify'
import type { Settings } from '../../settings'

/** The files by which a phone learns that our invitation links belong to the app. */
export function registerAppLinks(
    pages: FastifyInstance,
    { android, ios }: Settings,
): void {
    if (android) {
        pages.get('/.well-known/assetlinks.json', () => [
            {
                relation: ['delegate_permission/common.handle_all_urls'],
                target: {
                    namespace: 'android_app',
                    package_name: android.appId,
                    sha256_cert_fingerprints: android.fingerprints,
                },
            },
        ])
    }
    if (ios) {
        const appIDs = [`${ios.teamId}.${ios.appId}`]
        pages.get('/.well-known/apple-app-site-association', () => ({
            applinks: {
                details: [{ appIDs, components: [{ '/': '/join/*' }] }],
            },
        }))
    }
}
