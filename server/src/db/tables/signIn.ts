import type { Provider } from '@staff/core/contract/account'
import type { ReturnTo } from '@staff/core/contract/signIn'
import type { Instant } from '@staff/core/time/seoul'

export interface SignInRow {
    tokenHash: string
    userId: string
    lastUsedAt: Instant
}

/** A sign-in under way in a browser. Any process may serve any of its steps. */
export interface BrowserFlowRow {
    state: string
    provider: Provider
    returnTo: ReturnTo
    secretHash: string
    /** Set, with the code, when the provider sends the browser back. */
    ticketHash: string | null
    code: string | null
    createdAt: Instant
}

/** A Naver token that this server obtained itself, until it is signed in with. */
export interface ExchangedTokenRow {
    tokenHash: string
    refreshToken: string
    createdAt: Instant
}

/** What it takes to unlink an account at its provider. */
export interface ProviderLinkRow {
    identity: string
    provider: Provider
    /** Kakao's user id, or Naver's refresh token, which is useless without our client secret. */
    unlinkWith: string
    /** When the account was deleted. */
    deletedAt: Instant | null
    nextTryAt: Instant | null
}

export interface AppUpdateRow {
    id: string
    platform: 'android' | 'ios'
    runtimeVersion: string
    /** The exact text that was signed. */
    manifest: string
    manifestSignature: string
    /** Of the no-update directive. Both are made at publishing, so the server holds no signing key. */
    directiveSignature: string
    createdAt: Instant
}

export interface UpdateAssetRow {
    hash: string
    updateId: string
    contentType: string
    gzipped: Uint8Array
}

export interface SignInTables {
    signIns: SignInRow
    browserFlows: BrowserFlowRow
    exchangedTokens: ExchangedTokenRow
    providerLinks: ProviderLinkRow
    appUpdates: AppUpdateRow
    updateAssets: UpdateAssetRow
}
