// A closed page can raise nothing, and an open one has the bell and snackbars.
const nothing = (): Promise<void> => Promise.resolve()

export const askToNotify = nothing
export const showNotification = nothing
export const withdrawNotification = nothing
export const withdrawAllNotifications = nothing
export const onNotificationTap = () => (): void => undefined
