import { remedyFor } from '@staff/core/attendance/failedPress'
import type { EmployeeHome } from '@staff/core/contract/home'
import { MINUTE } from '@staff/core/time/seoul'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { DialogButton } from '@/components/DialogButton'
import { layout } from '@/components/layout'
import { useEmployments } from '@/context/me'
import { AskToChangeDialog } from '@/screens/attendance/TimeDialog'
import { AskToAddDialog } from '@/screens/attendance/WorkDialogs'
import { useOffline } from '@/state/connection'
import { useNow } from '@/state/useNow'
import { useWorkspace } from '@/state/workspace'
import { ForgotDialog } from './ForgotDialog'

interface FailedPressOfferProps {
    readonly home: EmployeeHome
}

function forget(): void {
    useWorkspace.setState({ failedPress: null })
}

/** Once the line is back, offers to claim the time of a press that could not be sent. Nothing goes by itself. */
export function FailedPressOffer({ home }: FailedPressOfferProps): ReactNode {
    const { t } = useTranslation()
    const press = useWorkspace(({ failedPress }) => failedPress)
    const offline = useOffline()
    const now = useNow(MINUTE)
    const membership = useEmployments().find(
        ({ storeId }) => storeId === press?.storeId,
    )
    const remedy = press && remedyFor(press, home, now)
    const isSpent = press !== null && remedy === null
    useEffect(() => {
        if (isSpent) forget()
    }, [isSpent])
    if (!remedy || !membership || offline) return null

    const { kind, time } = press
    const dialog = (onClose: () => void): ReactNode => {
        if (remedy.way === 'changeTime')
            return (
                <AskToChangeDialog
                    record={{
                        id: remedy.recordId,
                        kind,
                        time: remedy.recordedAt,
                    }}
                    suggested={time}
                    onSent={forget}
                    onClose={onClose}
                />
            )
        if (remedy.way === 'reportClockOut' && home.openSession)
            return (
                <ForgotDialog
                    session={home.openSession}
                    leftAt={time}
                    onClose={onClose}
                />
            )
        return (
            <AskToAddDialog
                membershipId={membership.id}
                when={{ start: time }}
                onSent={forget}
                onClose={onClose}
            />
        )
    }
    return (
        <View style={layout.padded}>
            <Callout
                tone="warning"
                text={[
                    t(`clock.failed.${kind}`, { time }),
                    remedy.way === 'addWork' && t('clock.failed.clockInFirst'),
                ]
                    .filter(Boolean)
                    .join(' ')}
            >
                <Button onPress={forget}>{t('clock.failed.dismiss')}</Button>
                <DialogButton mode="contained" label={t('corrections.ask')}>
                    {dialog}
                </DialogButton>
            </Callout>
        </View>
    )
}
