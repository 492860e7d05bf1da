import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { MembershipSwitcher } from '@/components/MembershipSwitcher'
import { Screen } from '@/components/Screen'
import { useMembership } from '@/context/me'
import { AddDocumentButton } from './AddDocumentButton'
import { DocumentList } from './DocumentList'

export function MyDocumentsScreen(): ReactNode {
    const { t } = useTranslation()
    const membership = useMembership()
    return (
        <Screen
            title={t('nav.myDocuments')}
            header={<MembershipSwitcher />}
            footer={
                membership && (
                    <AddDocumentButton
                        membershipId={membership.id}
                        mode="contained"
                    />
                )
            }
        >
            {membership ? (
                <>
                    <View style={layout.padded}>
                        <Text variant="bodyMedium">
                            {t('documents.whoSees', {
                                store: membership.storeName,
                            })}
                        </Text>
                    </View>
                    <DocumentList membershipId={membership.id} />
                </>
            ) : (
                <EmptyState
                    icon="account-clock-outline"
                    text={t('documents.pending')}
                />
            )}
        </Screen>
    )
}
