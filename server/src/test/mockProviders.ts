// Kakao's and Naver's sign-in APIs on loopback, written from their documents.
import {
    createCipheriv,
    createHash,
    createHmac,
    randomBytes,
} from 'node:crypto'
import type { Provider } from '@staff/core/contract/account'
import escapeHtml from 'escape-html'
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify'
import type { Settings } from '../settings'

type Fields = Partial<Record<string, string>>
type Call = FastifyRequest<{ Querystring: Fields; Body: Fields }>

const OUR_KAKAO_APP = '1234'

const CLIENTS = {
    kakao: { clientId: 'sample-rest-key', clientSecret: 'sample-kakao-value' },
    naver: { clientId: 'sample-client', clientSecret: 'sample-naver-value' },
}
const ADMIN_KEY = 'sample-admin-key'

interface Account {
    readonly id: string
    readonly name?: string
}

export interface MockProviders {
    readonly app: FastifyInstance
    /** Whoever is signed in at the provider. */
    account: Account
    down: boolean
    /** The ids of the accounts that were unlinked. */
    readonly unlinked: string[]
    /** A token that did not come through our server: KakaoTalk's, or another app's. */
    readonly issueToken: (kakaoAppId?: string) => string
    /** Agrees on the page at this address, and returns where the provider sends the browser. */
    readonly agree: (authorizeUrl: string) => string
}

export const providerSettings = (
    url: string,
): Pick<Settings, 'local' | Provider> => ({
    local: false,
    kakao: {
        ...CLIENTS.kakao,
        appId: OUR_KAKAO_APP,
        adminKey: ADMIN_KEY,
        authUrl: url,
        apiUrl: url,
    },
    naver: { ...CLIENTS.naver, authUrl: url, apiUrl: url },
})

// Naver's tokens hold these characters, which break a careless query or form.
const newToken = (): string => `${randomBytes(12).toString('hex')}+/=`

const isClient = (provider: Provider, { body }: Call): boolean =>
    body.client_id === CLIENTS[provider].clientId &&
    body.client_secret === CLIENTS[provider].clientSecret

const redirectWith = (request: Fields, answer: Record<string, string>) =>
    `${String(request.redirect_uri)}?${new URLSearchParams({ ...answer, state: String(request.state) }).toString()}`

interface Ledger {
    /** Spends the code if the named field is what it was on the consent page. */
    readonly redeem: (call: Call, field: string) => object | undefined
    readonly holderOf: (
        token?: string,
    ) => (Account & { appId: string }) | undefined
}

const tokenIn = ({ headers }: Call) => headers.authorization?.slice(7)

function addKakao(mock: MockProviders, { redeem, holderOf }: Ledger): void {
    const { app } = mock
    app.post('/oauth/token', (call: Call, reply) => {
        if (mock.down) return reply.status(500).send({ error_code: 'KOE003' })
        if (!isClient('kakao', call))
            return reply.status(401).send({ error: 'invalid_client' })
        const tokens = redeem(call, 'redirect_uri')
        return tokens
            ? { ...tokens, expires_in: 21_599 }
            : reply.status(400).send({ error: 'invalid_grant' })
    })
    // Written as text, since the id is a JSON number too long for a double.
    const api = (
        path: string,
        rest: (holder: Account & { appId: string }) => string,
    ) =>
        app.get(path, (call: Call, reply) => {
            if (mock.down) return reply.status(400).send({ code: -1 })
            const holder = holderOf(tokenIn(call))
            if (!holder) return reply.status(401).send({ code: -401 })
            return reply
                .type('application/json')
                .send(`{"id":${holder.id}${rest(holder)}}`)
        })
    api(
        '/v1/user/access_token_info',
        ({ appId }) => `,"expires_in":7199,"app_id":${appId}`,
    )
    api('/v2/user/me', ({ name }) =>
        name
            ? `,"kakao_account":{"profile":{"nickname":${JSON.stringify(name)}}}`
            : '',
    )
    app.post('/v1/user/unlink', ({ headers, body }: Call, reply) => {
        if (mock.down) return reply.status(400).send({ code: -1 })
        if (headers.authorization !== `KakaoAK ${ADMIN_KEY}`)
            return reply.status(401).send({ code: -401 })
        if (body.target_id_type !== 'user_id' || !body.target_id)
            return reply.status(400).send({ code: -2 })
        mock.unlinked.push(body.target_id)
        return reply.type('application/json').send(`{"id":${body.target_id}}`)
    })
}

function addNaver(mock: MockProviders, { redeem, holderOf }: Ledger): void {
    const { app } = mock
    app.post('/oauth2.0/token', (call: Call) => {
        if (mock.down) return { error: 'server_error' }
        const tokens = isClient('naver', call) && redeem(call, 'state')
        return tokens
            ? { ...tokens, expires_in: '3600' }
            : { error: 'invalid_request' }
    })
    app.get('/v1/nid/me', (call: Call, reply) => {
        if (mock.down) return reply.status(500).send({ resultcode: '500' })
        const holder = holderOf(tokenIn(call))
        if (!holder) return reply.status(401).send({ resultcode: '024' })
        const { id, name } = holder
        return { resultcode: '00', message: 'success', response: { id, name } }
    })
    app.post('/oauth2.0/revoke', (call: Call, reply) => {
        if (mock.down)
            return reply.status(503).send({ error: 'temporarily_unavailable' })
        if (!isClient('naver', call))
            return reply.status(401).send({ error: 'unauthorized_client' })
        const holder = holderOf(call.body.token)
        if (holder && call.body.token_type_hint === 'refresh_token')
            mock.unlinked.push(holder.id)
        return reply.send()
    })
}

export function createMockProviders(): MockProviders {
    const codes = new Map<string, Fields>()
    const holders = new Map<string | undefined, Account & { appId: string }>()
    const mock: MockProviders = {
        app: fastify({ forceCloseConnections: true }),
        account: { id: '1001', name: 'Sample Person' },
        down: false,
        unlinked: [],
        issueToken: (appId = OUR_KAKAO_APP) => {
            const token = newToken()
            holders.set(token, { ...mock.account, appId })
            return token
        },
        agree: (url) => {
            const request = Object.fromEntries(new URL(url).searchParams)
            const code = newToken()
            if (request.response_type === 'code') codes.set(code, request)
            return redirectWith(request, { code })
        },
    }
    const ledger: Ledger = {
        holderOf: (token) => holders.get(token),
        redeem: ({ body }, field) => {
            const request = codes.get(String(body.code))
            codes.delete(String(body.code))
            const isGood =
                body.grant_type === 'authorization_code' &&
                request?.client_id === body.client_id &&
                request?.[field] === body[field]
            if (!isGood) return undefined
            return {
                token_type: 'bearer',
                access_token: mock.issueToken(),
                refresh_token: mock.issueToken(),
            }
        },
    }

    mock.app.addContentTypeParser(
        'application/x-www-form-urlencoded',
        { parseAs: 'string' },
        (_request, body, done) => {
            done(null, Object.fromEntries(new URLSearchParams(String(body))))
        },
    )
    for (const path of ['/oauth/authorize', '/oauth2.0/authorize']) {
        mock.app.get(path, ({ url, query }: Call, reply) => {
            const agree = mock.agree(`https://provider.invalid${url}`)
            const cancel = redirectWith(query, { error: 'access_denied' })
            return reply
                .type('text/html')
                .send(
                    `<a href="${escapeHtml(agree)}">Agree</a> <a href="${escapeHtml(cancel)}">Cancel</a>`,
                )
        })
    }
    addKakao(mock, ledger)
    addNaver(mock, ledger)
    return mock
}

/** What Naver posts when someone disconnects the app, as its guide describes it. */
export function naverDisconnection(
    subject: string,
    now: number,
): Record<string, string> {
    const { clientId, clientSecret } = CLIENTS.naver
    const key = createHash('md5').update(clientSecret).digest()
    const iv = randomBytes(16)
    const cipher = createCipheriv('aes-128-cbc', key, iv)
    const fields = {
        clientId,
        encryptUniqueId: Buffer.concat([
            iv,
            cipher.update(subject),
            cipher.final(),
        ]).toString('base64url'),
        timestamp: String(now / 1000),
    }
    return {
        ...fields,
        signature: createHmac('sha256', key)
            .update(new URLSearchParams(fields).toString())
            .digest('base64url'),
    }
}
