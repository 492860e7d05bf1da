import { dayOf } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { Screen } from '@/components/Screen'
import { SectionTitle } from '@/components/SectionTitle'
import { serverUrl } from '@/services/serverUrl'
import { useWorkspace } from '@/state/workspace'

const TOPICS = [
    'location',
    'phone',
    'kept',
    'seen',
    'permissions',
    'device',
    'server',
    'deletion',
] as const

function LocationConsent(): ReactNode {
    const { t } = useTranslation()
    const givenAt = useWorkspace((workspace) => workspace.locationConsentAt)
    if (givenAt === null)
        return <Callout tone="info" text={t('settings.noConsent')} />
    return (
        <Callout
            tone="info"
            text={t('settings.consented', { day: dayOf(givenAt) })}
        >
            <Button
                onPress={() => {
                    useWorkspace.setState({ locationConsentAt: null })
                }}
            >
                {t('settings.withdraw')}
            </Button>
        </Callout>
    )
}

export function PrivacyScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Screen title={t('nav.privacy')}>
            <View style={layout.padded}>
                {TOPICS.map((topic) => (
                    <View key={topic} style={layout.column}>
                        <SectionTitle
                            flush
                            title={t(`settings.privacy.${topic}.title`)}
                        />
                        <Text variant="bodyMedium">
                            {t(`settings.privacy.${topic}.text`, { serverUrl })}
                        </Text>
                        {topic === 'location' && <LocationConsent />}
                    </View>
                ))}
            </View>
        </Screen>
    )
}
