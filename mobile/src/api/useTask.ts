import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { report } from '@/state/snackbar'
import { guardAgainstDoubleTap } from '@/state/tapGuard'
import { isRefusal, messageOf } from './apiError'

export interface Task {
    readonly pending: boolean
    readonly start: (work: () => Promise<unknown>) => void
}

/** For one-tap actions: tracks progress and reports a failure, with a retry where one can help. */
export function useTask(): Task {
    const { t } = useTranslation()
    const [pending, setPending] = useState(false)
    function start(work: () => Promise<unknown>): void {
        guardAgainstDoubleTap()
        setPending(true)
        work()
            .catch((error: unknown) => {
                const retry = {
                    label: t('common.retry'),
                    onPress: () => {
                        start(work)
                    },
                }
                report(messageOf(error), isRefusal(error) ? undefined : retry)
            })
            .finally(() => {
                setPending(false)
            })
    }
    return { pending, start }
}
