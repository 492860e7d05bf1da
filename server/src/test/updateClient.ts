// What expo-updates does on a phone, with none of our server's code.
import { createHash, verify, type KeyLike } from 'node:crypto'

interface Asset {
    readonly hash: string
    readonly key: string
    readonly fileExtension?: string
    readonly url: string
}

export interface Manifest {
    readonly id: string
    readonly runtimeVersion: string
    readonly launchAsset: Asset
    readonly assets: Asset[]
    readonly extra: { expoClient: object }
}

export interface UpdateAnswer {
    readonly manifest?: Manifest
    readonly directive?: object
}

/** Throws when a part's signature is not this key's. */
export async function askForUpdate(
    origin: string,
    publicKey: KeyLike,
    headers: Record<string, string>,
): Promise<UpdateAnswer> {
    const response = await fetch(`${origin}/updates/manifest`, {
        headers: {
            accept: 'multipart/mixed,application/expo+json,application/json',
            'expo-protocol-version': '1',
            'expo-expect-signature': 'sig, keyid="main", alg="rsa-v1_5-sha256"',
            ...headers,
        },
    })
    if (response.headers.get('expo-protocol-version') !== '1')
        throw new Error(`Refused with ${response.status}`)
    if (response.status === 204) return {}
    const [, boundary] = String(response.headers.get('content-type')).split(
        'multipart/mixed; boundary=',
    )
    const parts = `\r\n${await response.text()}`
        .split(`\r\n--${String(boundary)}`)
        .slice(1, -1)
    return Object.fromEntries(
        parts.map((part) => {
            const [head = '', body = ''] = part.split('\r\n\r\n')
            const field = (name: string): string =>
                new RegExp(` ${name}="([^"]+)"`).exec(head)?.[1] ?? ''
            const signature = Buffer.from(field('sig'), 'base64')
            if (
                field('keyid') !== 'main' ||
                !verify('RSA-SHA256', Buffer.from(body), publicKey, signature)
            )
                throw new Error('The signature is wrong')
            return [field('name'), JSON.parse(body) as unknown]
        }),
    )
}

/** The files by key. Throws when one does not match its hash. */
export async function downloadAssets(
    origin: string,
    { launchAsset, assets }: Manifest,
    encoding = 'gzip',
): Promise<Map<string, Buffer>> {
    const files = new Map<string, Buffer>()
    for (const { url, hash, key } of [launchAsset, ...assets]) {
        // The manifest names the public address, and the test's server is on loopback.
        const response = await fetch(origin + new URL(url).pathname, {
            headers: { 'accept-encoding': encoding },
        })
        const bytes = Buffer.from(await response.arrayBuffer())
        if (createHash('sha256').update(bytes).digest('base64url') !== hash)
            throw new Error(`${url} does not match its hash`)
        files.set(key, bytes)
    }
    return files
}
