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
    if (failure !== null) return <Callout tone="error" text={failure} />
    return doubt !== null && <Callout urgent tone="warning" text={doubt} />
}
