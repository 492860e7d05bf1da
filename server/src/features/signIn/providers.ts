import type { Provider } from '@staff/core/contract/account'
import { translatorFor } from '@staff/core/i18n/translator'
import type { PublicContext } from '../../http/context'
import { Refusal } from '../../http/refusal'
import type { Settings } from '../../settings'
import { kakaoApi } from './kakao'
import { naverApi } from './naver'
import { ProviderFailure, type ProviderApi } from './providerApi'

export function findApi(
    { kakao, naver }: Settings,
    provider: Provider,
): ProviderApi | undefined {
    if (provider === 'kakao') return kakao && kakaoApi(kakao)
    return naver && naverApi(naver)
}

export function apiOf(settings: Settings, provider: Provider): ProviderApi {
    const api = findApi(settings, provider)
    if (!api) throw new Refusal(401, 'providerOff')
    return api
}

/** Runs work that asks a provider. Its "no" is our 401, and its outage our 503. */
export async function withProvider<Result>(
    { settings, language, request }: PublicContext,
    provider: Provider,
    work: (api: ProviderApi) => Promise<Result>,
): Promise<Result> {
    try {
        return await work(apiOf(settings, provider))
    } catch (error) {
        if (!(error instanceof ProviderFailure)) throw error
        request.log.warn({ provider, ...error.answer }, error.message)
        const params = {
            provider: translatorFor(language)(`signIn.${provider}`),
        }
        throw error.kind === 'down'
            ? new Refusal(503, 'providerDown', params)
            : new Refusal(401, 'providerRefused', params)
    }
}

/** How `users.identity` names a provider's account. */
export const identityOf = (provider: string, subject: string): string =>
    `${provider}:${subject}`
