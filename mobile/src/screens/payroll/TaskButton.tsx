import type { ReactNode } from 'react'
import type { ButtonProps } from 'react-native-paper'
import { useTask } from '@/api/useTask'
import { WriteButton } from '@/components/WriteButton'

interface TaskButtonProps {
    readonly label: string
    readonly mode?: ButtonProps['mode']
    readonly work: () => Promise<unknown>
}

/** A write that takes one tap. */
export function TaskButton({ label, mode, work }: TaskButtonProps): ReactNode {
    const task = useTask()
    return (
        <WriteButton
            mode={mode}
            disabled={task.pending}
            onPress={() => {
                task.start(work)
            }}
        >
            {label}
        </WriteButton>
    )
}
