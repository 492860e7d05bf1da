/** Nothing is installed in a browser: the link leads straight here. */
export const readInstallInvite = (): Promise<null> => Promise.resolve(null)
