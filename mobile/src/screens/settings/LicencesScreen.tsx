import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { List, Text } from 'react-native-paper'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'

interface LicenceProps {
    readonly release: string
    readonly licence: string
    readonly text: string
}

function Licence({ release, licence, text }: LicenceProps): ReactNode {
    return (
        <List.Accordion
            title={release}
            titleNumberOfLines={3}
            description={licence}
        >
            <View style={layout.padded}>
                <Text selectable variant="bodySmall">
                    {text}
                </Text>
            </View>
        </List.Accordion>
    )
}

export function LicencesScreen(): ReactNode {
    const { t } = useTranslation()
    // Loaded only here, and never stored, since the texts are long.
    const licences = useQuery({
        queryKey: ['licences'],
        queryFn: async () => (await import('./licences.json')).default,
        meta: { secret: true },
    })
    return (
        <Screen title={t('nav.licences')} scroll={false}>
            <Loaded query={licences}>
                {(all) => (
                    <FlatList
                        data={all}
                        keyExtractor={({ release }) => release}
                        ListHeaderComponent={
                            <View style={layout.padded}>
                                <Text variant="bodyMedium">
                                    {t('settings.licencesIntro')}
                                </Text>
                            </View>
                        }
                        renderItem={({ item }) => <Licence {...item} />}
                    />
                )}
            </Loaded>
        </Screen>
    )
}
