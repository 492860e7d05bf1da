import { SECOND } from '@staff/core/time/seoul'
import { create } from 'zustand'

const DOUBLE_TAP_WITHIN = 0.5 * SECOND

/** While it is on, no write button takes a tap. */
export const useTapGuard = create(() => ({ isOn: false }))

/** After a tap that changes the screen, another button can be under the finger for the second half of a double tap. */
export function guardAgainstDoubleTap(): void {
    useTapGuard.setState({ isOn: true })
    setTimeout(() => {
        useTapGuard.setState({ isOn: false })
    }, DOUBLE_TAP_WITHIN)
}
