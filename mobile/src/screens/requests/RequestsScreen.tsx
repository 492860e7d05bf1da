import type { ShiftRequest } from '@staff/core/contract/requests'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/Screen'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { WriteButton } from '@/components/WriteButton'
import { useMe, useStoreFilter } from '@/context/me'
import { DecisionDialog, type Decision } from './DecisionDialog'
import { RequestList } from './RequestList'

export function RequestsScreen(): ReactNode {
    const { t } = useTranslation()
    const { stores } = useMe()
    const storeId = useStoreFilter()
    // Held here, so that a refusal stays readable after its request has left the list.
    const [decision, setDecision] = useState<Decision>()

    function askerOf(request: ShiftRequest): string {
        const store = stores.find(({ id }) => id === request.storeId)
        return storeId === undefined && store
            ? `${request.memberName} (${store.name})`
            : request.memberName
    }

    const actionsFor = (request: ShiftRequest): ReactNode =>
        [false, true].map((approves) => (
            <WriteButton
                key={String(approves)}
                mode={approves ? 'contained' : 'outlined'}
                onPress={() => {
                    setDecision({ request, approves })
                }}
            >
                {t(approves ? 'requests.approve' : 'requests.reject')}
            </WriteButton>
        ))

    return (
        <Screen title={t('nav.requests')} header={<StoreSwitcher combinable />}>
            <RequestList
                key={storeId}
                of={{ storeId }}
                emptyText={t('requests.emptyForOwner')}
                askerOf={askerOf}
                actionsFor={actionsFor}
            />
            {decision && (
                <DecisionDialog
                    {...decision}
                    onClose={() => {
                        setDecision(undefined)
                    }}
                />
            )}
        </Screen>
    )
}
