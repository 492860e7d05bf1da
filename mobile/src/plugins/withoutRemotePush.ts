import {
    withEntitlementsPlist,
    withInfoPlist,
    type ConfigPlugin,
} from 'expo/config-plugins'

/**
 * Expo adds the push entitlement and the `fetch` background mode whenever their packages are
 * installed. Our notifications are local, and our background task runs as `processing`.
 * List this plugin first: the first listed edits last.
 */
const withoutRemotePush: ConfigPlugin = (config) =>
    withInfoPlist(
        withEntitlementsPlist(config, (entitlements) => {
            delete entitlements.modResults['aps-environment']
            return entitlements
        }),
        (info) => {
            const modes = info.modResults.UIBackgroundModes
            info.modResults.UIBackgroundModes = modes?.filter(
                (mode) => mode !== 'fetch',
            )
            return info
        },
    )

export default withoutRemotePush
