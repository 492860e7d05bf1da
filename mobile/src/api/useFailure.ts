import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useOffline } from '@/state/connection'
import { isLost, isRefusal, messageOf } from './apiError'

export interface Failure {
    readonly text: string
    /** It was the network's or the server's, so the same input may yet work. */
    readonly canRetry: boolean
}

/** What stands in the way of a form or a dialog: its last failure, or the lack of a connection. */
export function useFailure(): [Failure | null, (error: unknown) => void] {
    const { t } = useTranslation()
    const offline = useOffline()
    const [error, setError] = useState<unknown>(null)
    if (error === null)
        return [
            offline ? { text: t('failure.offline'), canRetry: false } : null,
            setError,
        ]
    const text =
        isLost(error) && !offline ? t('failure.backOnline') : messageOf(error)
    return [{ text, canRetry: !isRefusal(error) }, setError]
}
