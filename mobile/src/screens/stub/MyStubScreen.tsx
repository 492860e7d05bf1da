import { titleOf } from '@staff/core/pay/wording'
import { dayOf } from '@staff/core/time/seoul'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useRead } from '@/api/useRead'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { useLanguage, useSharedWords } from '@/i18n/language'
import { PayCard } from './PayCard'
import { PdfButtons } from './PdfButtons'
import { StatementView } from './StatementView'

export function MyStubScreen(): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const language = useLanguage()
    const { stubId } = useLocalSearchParams<{ stubId: string }>()
    const query = useRead('payStub', { stubId })
    return (
        <Screen
            title={t('stub.title')}
            footer={
                query.data?.state === 'sent' && <PdfButtons stub={query.data} />
            }
        >
            <Loaded query={query}>
                {(stub) => (
                    <>
                        <PayCard
                            totals={stub}
                            status={titleOf(stub.statement, language)}
                        />
                        {stub.supersededAt !== null && (
                            <View style={layout.padded}>
                                <Callout
                                    tone="warning"
                                    text={words('pay.statement.superseded', {
                                        date: dayOf(stub.supersededAt),
                                    })}
                                />
                            </View>
                        )}
                        <StatementView statement={stub.statement} />
                    </>
                )}
            </Loaded>
        </Screen>
    )
}
