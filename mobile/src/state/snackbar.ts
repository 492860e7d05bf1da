import { create } from 'zustand'

export interface Report {
    readonly text: string
    readonly action?: { readonly label: string; readonly onPress: () => void }
}

export const useSnackbar = create<{ readonly current: Report | null }>(() => ({
    current: null,
}))

/** Tells the user, in a snackbar, what just happened. */
export function report(text: string, action?: Report['action']): void {
    useSnackbar.setState({ current: { text, action } })
}
