export interface Settings {
    /** Turns on the stand-in sign-in, and the guards that keep it on this machine. */
    readonly local: boolean
    /** The address to listen on. */
    readonly host: string
    /** The exported web app; without it only the API is served. */
    readonly webFolder?: string
}
