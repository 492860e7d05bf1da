import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { List, Text } from 'react-native-paper'
import { layout } from '@/components/layout'
import { Screen } from '@/components/Screen'
import licences from './licences.json'

export function LicencesScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Screen title={t('nav.licences')} scroll={false}>
            <FlatList
                data={Object.entries(licences)}
                keyExtractor={([release]) => release}
                ListHeaderComponent={
                    <View style={layout.padded}>
                        <Text variant="bodyMedium">
                            {t('settings.licencesIntro')}
                        </Text>
                    </View>
                }
                renderItem={({ item: [release, licence] }) => (
                    <List.Item
                        title={release}
                        titleNumberOfLines={3}
                        description={licence}
                    />
                )}
            />
        </Screen>
    )
}
