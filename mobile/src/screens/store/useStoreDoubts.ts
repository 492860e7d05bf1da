import type { NewStore, Store } from '@staff/core/contract/stores'
import { isInKorea, isSameBusiness } from '@staff/core/stores/doubts'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import type { Doubts } from '@/api/useApiForm'
import { useMe } from '@/context/me'

/** What a store's form asks before it saves. `saved` is the store being edited; what it already had is not asked again. */
export function useStoreDoubts(
    saved?: Store,
): (details: z.output<typeof NewStore>) => Doubts {
    const { t } = useTranslation()
    const others = useMe().stores.filter(({ id }) => id !== saved?.id)
    const doubtsAbout = (
        details: Pick<Store, 'name' | 'bizRegNo' | 'lat' | 'lng'>,
    ): Doubts => [
        !isInKorea(details) && t('store.outsideKorea'),
        others.some((other) => isSameBusiness(other, details)) &&
            t('store.sameBusiness'),
    ]
    const known = saved ? doubtsAbout(saved) : []
    return (details) =>
        doubtsAbout(details).filter((doubt) => !known.includes(doubt))
}
