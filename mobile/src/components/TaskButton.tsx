import type { ReactNode } from 'react'
import type { ButtonProps } from 'react-native-paper'
import { useTask } from '@/api/useTask'
import { WriteButton } from './WriteButton'

interface TaskButtonProps extends Pick<ButtonProps, 'mode' | 'style'> {
    readonly label: string
    readonly work: () => Promise<unknown>
}

/** A write that takes one tap. */
export function TaskButton({
    label,
    work,
    ...look
}: Readonly<TaskButtonProps>): ReactNode {
    const task = useTask()
    return (
        <WriteButton
            {...look}
            disabled={task.pending}
            onPress={() => {
                task.start(work)
            }}
        >
            {label}
        </WriteButton>
    )
}
