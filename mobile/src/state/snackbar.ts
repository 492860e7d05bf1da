import { create } from 'zustand'

export interface Report {
    readonly text: string
    readonly action?: { readonly label: string; readonly onPress: () => void }
}

interface SnackbarState {
    readonly current: Report | null
    /** The height of what stays at the foot of the screen in view, which a snackbar must not cover. */
    readonly clearance: number
}

export const useSnackbar = create<SnackbarState>(() => ({
    current: null,
    clearance: 0,
}))

/** Tells the user, in a snackbar, what just happened. */
export function report(text: string, action?: Report['action']): void {
    useSnackbar.setState({ current: { text, action } })
}
