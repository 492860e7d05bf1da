import type { ListedStub } from '@staff/core/contract/payroll'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useSharedWords } from '@/i18n/language'
import type { StubLook } from '../stub/StubRow'

type Standing = Omit<ListedStub, 'name' | 'findings'>

export const isReady = ({ state, waitsFor }: Standing): boolean =>
    state === 'draft' && waitsFor.length === 0

export function openStub(stubId: string): void {
    router.push(`/owner/stub/${stubId}`)
}

/** A stub's state for the owner, as an icon, a colour and words. */
export function useStubLook(): (stub: Standing) => StubLook {
    const { t } = useTranslation()
    const words = useSharedWords()
    return (stub) => {
        const { sentAt, supersededAt, outOfDateBy, earlierNet, waitsFor } = stub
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
                    outOfDateBy === 0
                        ? 'payroll.states.changed'
                        : 'payroll.states.outOfDate',
                    {
                        difference: outOfDateBy,
                    },
                ),
            }
        if (sentAt !== null)
            return {
                icon: 'email-check-outline',
                tone: 'onSurfaceVariant',
                status: t('payroll.states.sent', { sentAt }),
            }
        if (isReady(stub))
            return {
                icon: 'check-circle-outline',
                tone: 'secondary',
                status: t(
                    earlierNet === null
                        ? 'payroll.states.ready'
                        : 'payroll.states.correctionReady',
                ),
            }
        const causes = waitsFor
            .map((blocker) => words(`payroll.blockers.${blocker}`))
            .join(', ')
        return {
            icon: 'alert-outline',
            tone: 'tertiary',
            status: t('payroll.states.waiting', { causes }),
        }
    }
}
