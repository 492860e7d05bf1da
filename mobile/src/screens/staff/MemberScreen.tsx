import { hasYearOfService } from '@staff/core/pay/severance'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { isRefusal } from '@/api/apiError'
import { useRead } from '@/api/useRead'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { SectionTitle } from '@/components/SectionTitle'
import { AddDocumentButton } from '../documents/AddDocumentButton'
import { DocumentList } from '../documents/DocumentList'
import { PayTermsSection } from '../terms/PayTermsSection'
import { ActivationScreen } from './ActivationScreen'
import { EmploymentSection } from './EmploymentSection'
import { LeavingButtons } from './LeavingButtons'
import { SeveranceSection } from './SeveranceSection'

export function MemberScreen(): ReactNode {
    const { t } = useTranslation()
    const { membershipId } = useLocalSearchParams<{ membershipId: string }>()
    const query = useRead('member', { membershipId })
    if (query.data?.state === 'pending' && !isRefusal(query.error))
        return <ActivationScreen key={membershipId} applicant={query.data} />

    return (
        <Screen title={query.data?.listedName ?? t('nav.staff')}>
            <Loaded query={query}>
                {(member) => (
                    <>
                        {member.accountDeleted && (
                            <View style={layout.padded}>
                                <Callout
                                    tone="warning"
                                    text={t('staff.accountDeletedText')}
                                />
                            </View>
                        )}
                        <EmploymentSection member={member} />
                        {hasYearOfService(member) && (
                            <SeveranceSection membershipId={member.id} />
                        )}
                        <PayTermsSection member={member} />
                        <SectionTitle title={t('staff.documents')}>
                            <AddDocumentButton
                                membershipId={member.id}
                                mode="text"
                            />
                        </SectionTitle>
                        <DocumentList membershipId={member.id} />
                        <View style={layout.padded}>
                            <LeavingButtons member={member} />
                        </View>
                    </>
                )}
            </Loaded>
        </Screen>
    )
}
