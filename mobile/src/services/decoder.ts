/** Phones decode QR codes natively, so there is nothing to load. */
export const prepareDecoder = (): Promise<void> => Promise.resolve()
