import type { ShiftRequest } from '@staff/core/contract/requests'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useTask } from '@/api/useTask'
import { useWrite } from '@/api/useWrite'
import { EmptyState } from '@/components/EmptyState'
import { MembershipSwitcher } from '@/components/MembershipSwitcher'
import { Screen } from '@/components/Screen'
import { WriteButton } from '@/components/WriteButton'
import { useMembership } from '@/context/me'
import { report } from '@/state/snackbar'
import { AskButton } from './AskButton'
import { RequestList } from './RequestList'

export function MyRequestsScreen(): ReactNode {
    const { t } = useTranslation()
    const membership = useMembership()
    const cancelRequest = useWrite('cancelRequest')
    const { pending, start } = useTask()

    const cancelButton = ({ id }: ShiftRequest): ReactNode => (
        <WriteButton
            mode="outlined"
            disabled={pending}
            onPress={() => {
                start(async () => {
                    await cancelRequest({ requestId: id })
                    report(t('requests.cancelled'))
                })
            }}
        >
            {t('requests.cancel')}
        </WriteButton>
    )

    return (
        <Screen
            title={t('nav.myRequests')}
            header={<MembershipSwitcher />}
            footer={
                membership?.state === 'active' && (
                    <AskButton membership={membership} />
                )
            }
        >
            {membership ? (
                <RequestList
                    key={membership.id}
                    of={{ membershipId: membership.id }}
                    emptyText={t('requests.emptyForEmployee')}
                    actionsFor={cancelButton}
                />
            ) : (
                <EmptyState
                    icon="account-clock-outline"
                    text={t('schedule.mine.notTakenOn')}
                />
            )}
        </Screen>
    )
}
