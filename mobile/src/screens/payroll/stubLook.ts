import type { ListedStub } from '@staff/core/contract/payStub'
import { stillToPay } from '@staff/core/pay/paidSoFar'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useSharedWords } from '@/i18n/language'
import type { StubLook } from '../stub/StubRow'

type StubStatus = Omit<ListedStub, 'name' | 'findings'>

export function openStub(stubId: string): void {
    router.push(`/owner/stub/${stubId}`)
}

/** A stub's state for the owner, as an icon, a colour and words. */
export function useStubLook(): (stub: StubStatus) => StubLook {
    const { t } = useTranslation()
    const words = useSharedWords()
    return (stub) => {
        const { sentAt, supersededAt, outOfDateBy, earlierNet, waitsFor } = stub
        const withCorrection = (status: string): string =>
            earlierNet === null
                ? status
                : `${t('payroll.states.correction', { toPay: stillToPay(stub) })} · ${status}`
        if (supersededAt !== null)
            return {
                icon: 'history',
                tone: 'onSurfaceVariant',
                status: t('payroll.states.superseded'),
            }
        if (outOfDateBy !== null)
            return {
                icon: 'alert-circle-outline',
                tone: 'error',
                status: t(
                    outOfDateBy === stub.settled
                        ? 'payroll.states.changed'
                        : 'payroll.states.outOfDate',
                    {
                        difference: outOfDateBy - stub.settled,
                    },
                ),
            }
        if (sentAt !== null)
            return {
                icon: 'email-check-outline',
                tone: 'onSurfaceVariant',
                status: withCorrection(t('payroll.states.sent', { sentAt })),
            }
        if (stub.ready)
            return {
                icon: 'check-circle-outline',
                tone: 'secondary',
                status: withCorrection(t('payroll.states.ready')),
            }
        if (waitsFor.length === 0)
            return {
                icon: 'timer-sand',
                tone: 'onSurfaceVariant',
                status: withCorrection(t('payroll.states.monthNotOver')),
            }
        const causes = waitsFor
            .map((blocker) => words(`payroll.blockers.${blocker}`))
            .join(', ')
        return {
            icon: 'alert-outline',
            tone: 'tertiary',
            status: withCorrection(t('payroll.states.waiting', { causes })),
        }
    }
}
