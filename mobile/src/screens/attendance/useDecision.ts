import { useTranslation } from 'react-i18next'
import { useTask } from '@/api/useTask'
import { useWrite } from '@/api/useWrite'
import { report } from '@/state/snackbar'

type Decision = 'accepted' | 'rejected'

/** Accepts or rejects a record, and offers to take that back. */
export function useDecision(
    recordId: string,
): (
    decision: Decision,
    details?: { reason?: string | null; allowPhone?: boolean },
) => Promise<void> {
    const { t } = useTranslation()
    const writes = {
        accepted: useWrite('acceptRecord'),
        rejected: useWrite('rejectRecord'),
    }
    const undo = useWrite('undoDecision')
    const undoing = useTask()
    return async (decision, details) => {
        await writes[decision]({ recordId, ...details })
        report(t(`attendance.${decision}`), {
            label: t('common.undo'),
            onPress: () => {
                undoing.start(() => undo({ recordId }))
            },
        })
    }
}
