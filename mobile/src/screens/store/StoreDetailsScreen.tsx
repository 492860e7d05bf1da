import { groupBizRegNo } from '@staff/core/stores/bizRegNo'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Fact } from '@/components/Fact'
import { layout } from '@/components/layout'
import { Screen } from '@/components/Screen'
import { SectionTitle } from '@/components/SectionTitle'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { WriteButton } from '@/components/WriteButton'
import { useStore } from '@/context/me'
import { useFormats } from '@/i18n/language'
import { QrSection } from '@/screens/qr/QrSection'
import { GraceSection } from '@/screens/terms/GraceSection'
import { StoreSizeSection } from '@/screens/terms/StoreSizeSection'

export function StoreDetailsScreen(): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const store = useStore()
    return (
        <Screen title={t('nav.storeDetails')} header={<StoreSwitcher />}>
            <SectionTitle title={store.name}>
                <WriteButton
                    icon="pencil-outline"
                    accessibilityLabel={t('storeDetails.edit')}
                    onPress={() => {
                        router.push('/owner/edit-store')
                    }}
                >
                    {t('common.edit')}
                </WriteButton>
            </SectionTitle>
            <Fact
                label={t('storeDetails.bizRegNo')}
                value={groupBizRegNo(store.bizRegNo)}
            />
            <Fact
                label={t('store.industry')}
                value={t(`store.industries.${store.industry}`)}
            />
            <Fact label={t('store.address')} value={store.address} />
            <Fact
                label={t('storeDetails.radius')}
                value={t('store.metres', { value: store.radiusM })}
            />
            <Fact
                label={t('storeDetails.weekStartDay')}
                value={format.weekday(store.weekStartDay)}
            />
            <Fact
                label={t('store.payday')}
                value={
                    store.payday === 31
                        ? t('storeDetails.lastDay')
                        : t('storeDetails.payday', { day: store.payday })
                }
            />
            <View key={store.id}>
                <QrSection />
                <StoreSizeSection /> <GraceSection />
            </View>
            <View style={layout.padded}>
                <WriteButton
                    mode="outlined"
                    icon="store-plus-outline"
                    onPress={() => {
                        router.push('/create-store')
                    }}
                >
                    {t('storeDetails.createAnother')}
                </WriteButton>
            </View>
        </Screen>
    )
}
