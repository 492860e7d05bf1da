// A closed page runs nothing.
export const startBackgroundPoll = (): Promise<void> => Promise.resolve()
export const stopBackgroundPoll = startBackgroundPoll
