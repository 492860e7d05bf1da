import type { ReactNode } from 'react'
import type { FormStatus } from '@/api/useApiForm'
import { Callout } from '../Callout'

interface FormNoticeProps {
    readonly form: Pick<FormStatus, 'failure' | 'doubt'>
}

/** Why a form has not been saved, beside its button. */
export function FormNotice({
    form: { failure, doubt },
}: FormNoticeProps): ReactNode {
    const text = failure ?? doubt
    if (text === null) return null
    return (
        <Callout
            urgent
            tone={failure === null ? 'warning' : 'error'}
            text={text}
        />
    )
}
