/** Every load of the page is the newest version. */
export const downloadUpdate = (): Promise<boolean> => Promise.resolve(false)
export const restartIntoUpdate = (): Promise<void> => Promise.resolve()
