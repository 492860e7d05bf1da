import { z } from 'zod'

interface ProviderSettings {
    readonly clientId: string
    readonly clientSecret: string
    /** Where people sign in and tokens are issued. */
    readonly authUrl: string
    /** Where tokens are checked. */
    readonly apiUrl: string
}

export type NaverSettings = ProviderSettings

export interface KakaoSettings extends ProviderSettings {
    readonly appId: string
    /** Unlinks a deleted account, by which time its own token has expired. */
    readonly adminKey: string
}

export interface Settings {
    /** Turns on the stand-in sign-in, and the guards that keep it on this machine. */
    readonly local: boolean
    /** The address to listen on. */
    readonly host: string
    /** The exported web app; without it only the API is served. */
    readonly webFolder?: string
    /** The origin at which phones reach the server. */
    readonly publicUrl?: string
    /** The proxies whose X-Forwarded-For is believed. */
    readonly trustProxy?: string[]
    /** Multiplies every limit on calls a minute. */
    readonly rateLimitFactor?: number
    /** Past this many open apps, a new one is not kept up to date until another closes. */
    readonly maxOpenApps?: number
    /** Once requests wait this long for their turn, only presses are served. Unset, all are. */
    readonly maxWaitMs?: number
    readonly kakao?: KakaoSettings
    readonly naver?: NaverSettings
    readonly android?: {
        readonly appId: string
        readonly fingerprints: string[]
    }
    readonly ios?: {
        readonly appId: string
        readonly teamId: string
        readonly storeUrl?: string
    }
}

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]']

function isSafeOrigin(text: string): boolean {
    if (!URL.canParse(text)) return false
    const { protocol, hostname, href, origin } = new URL(text)
    const isSafe = protocol === 'https:' || LOOPBACK.includes(hostname)
    return isSafe && href === `${origin}/`
}

const Origin = z
    .string()
    .refine(
        isSafeOrigin,
        'must be an https address with no path, such as https://staff.example.com',
    )
    .transform((text) => new URL(text).origin)

const like = (pattern: RegExp, example: string): z.ZodString =>
    z.string().regex(pattern, `must look like ${example}`)

const Key = z.string().regex(/^[!-~]+$/, 'must be a key with no spaces')

const listOf = (item: z.ZodType<string, string>) =>
    z
        .string()
        .transform((text) => text.split(',').map((part) => part.trim()))
        .pipe(z.array(item))

const Address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
    error: 'must be addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
})

const Variables = z
    .object({
        PUBLIC_URL: Origin,
        TRUST_PROXY: listOf(Address),
        RATE_LIMIT_FACTOR: z.coerce
            .number({ error: 'must be a number above 0' })
            .positive('must be a number above 0'),
        KAKAO_APP_ID: like(/^\d+$/, '123456'),
        KAKAO_REST_API_KEY: Key,
        KAKAO_CLIENT_SECRET: Key,
        KAKAO_ADMIN_KEY: Key,
        KAKAO_AUTH_URL: Origin,
        KAKAO_API_URL: Origin,
        NAVER_CLIENT_ID: Key,
        NAVER_CLIENT_SECRET: Key,
        NAVER_AUTH_URL: Origin,
        NAVER_API_URL: Origin,
        APP_ID: like(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'com.example.staff'),
        ANDROID_CERT_SHA256: listOf(
            like(
                /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
                '14:6D:E9:… (32 pairs, in capitals)',
            ),
        ),
        APPLE_TEAM_ID: like(/^[A-Z\d]{10}$/, 'ABCDE12345'),
        APP_STORE_URL: z.url({
            protocol: /^https$/,
            error: 'must be an https address',
        }),
    })
    .partial()
type Variables = z.infer<typeof Variables>
type Name = keyof Variables

function refuse(problems: Iterable<string>): never {
    const lines = Array.from(new Set(problems), (problem) => `- ${problem}`)
    throw new Error(['The settings cannot be used:', ...lines].join('\n'))
}

function readVariables(env: Record<string, string | undefined>): Variables {
    // A line such as `KAKAO_APP_ID=` in an env file leaves the setting out.
    const given = Object.entries(env).filter(([, value]) => value?.trim())
    const result = Variables.safeParse(
        Object.fromEntries(given.map(([name, value]) => [name, value?.trim()])),
    )
    return (
        result.data ??
        refuse(
            result.error.issues.map(
                ({ path, message }) => `${String(path[0])} ${message}.`,
            ),
        )
    )
}

/** Reads the environment, or throws an error that names every variable at fault and shows no value. */
export function readSettings(
    base: Pick<Settings, 'local' | 'host' | 'webFolder'>,
    env: Record<string, string | undefined>,
): Settings {
    const variables = readVariables(env)
    const given = Object.keys(variables)
    const problems: string[] = []

    const forRealUse = given.filter((name) =>
        /^(PUBLIC_URL|TRUST_PROXY|KAKAO_|NAVER_)/.test(name),
    )
    if (base.local && forRealUse.length > 0) {
        refuse([
            `--local lets anyone sign in as anyone, so it cannot be used with ${forRealUse.join(', ')}. Drop --local, or unset them.`,
        ])
    }

    /** A part is on once any of its variables is set, and then it needs all of these. */
    function part<Needed extends Name>(
        own: RegExp,
        needs: Needed[],
    ): Required<Pick<Variables, Needed>> | undefined {
        const cause = given.find((name) => own.test(name))
        if (!cause) return undefined
        for (const name of needs.filter((name) => !given.includes(name)))
            problems.push(`${name} is needed, because ${cause} is set.`)
        return variables as Required<Pick<Variables, Needed>>
    }

    const kakao = part(/^KAKAO_/, [
        'PUBLIC_URL',
        'KAKAO_APP_ID',
        'KAKAO_REST_API_KEY',
        'KAKAO_CLIENT_SECRET',
        'KAKAO_ADMIN_KEY',
    ])
    const naver = part(/^NAVER_/, [
        'PUBLIC_URL',
        'NAVER_CLIENT_ID',
        'NAVER_CLIENT_SECRET',
    ])
    const android = part(/^ANDROID_/, ['APP_ID', 'ANDROID_CERT_SHA256'])
    const ios = part(/^(APPLE|APP_STORE)_/, ['APP_ID', 'APPLE_TEAM_ID'])
    if (problems.length > 0) refuse(problems)

    return {
        ...base,
        publicUrl: variables.PUBLIC_URL,
        trustProxy: variables.TRUST_PROXY,
        rateLimitFactor: variables.RATE_LIMIT_FACTOR,
        kakao: kakao && {
            appId: kakao.KAKAO_APP_ID,
            clientId: kakao.KAKAO_REST_API_KEY,
            clientSecret: kakao.KAKAO_CLIENT_SECRET,
            adminKey: kakao.KAKAO_ADMIN_KEY,
            authUrl: variables.KAKAO_AUTH_URL ?? 'https://kauth.kakao.com',
            apiUrl: variables.KAKAO_API_URL ?? 'https://kapi.kakao.com',
        },
        naver: naver && {
            clientId: naver.NAVER_CLIENT_ID,
            clientSecret: naver.NAVER_CLIENT_SECRET,
            authUrl: variables.NAVER_AUTH_URL ?? 'https://nid.naver.com',
            apiUrl: variables.NAVER_API_URL ?? 'https://openapi.naver.com',
        },
        android: android && {
            appId: android.APP_ID,
            fingerprints: android.ANDROID_CERT_SHA256,
        },
        ios: ios && {
            appId: ios.APP_ID,
            teamId: ios.APPLE_TEAM_ID,
            storeUrl: variables.APP_STORE_URL,
        },
    }
}
