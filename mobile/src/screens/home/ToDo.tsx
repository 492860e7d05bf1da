import type { OwnerHome } from '@staff/core/contract/home'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, List } from 'react-native-paper'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { openAtStore, useStoreLabel } from './ownerStores'
import { Paged } from '@/components/Paged'

interface Errand {
    readonly storeId: string
    readonly path: string
    readonly icon: string
    readonly title: string
    readonly text: string
}

function ErrandRow({ storeId, path, icon, title, text }: Errand): ReactNode {
    const storeLabel = useStoreLabel()
    return (
        <List.Item
            role="button"
            title={title}
            titleNumberOfLines={2}
            description={[storeLabel(storeId), text]
                .filter(Boolean)
                .join(' · ')}
            descriptionNumberOfLines={3}
            left={(props) => <List.Icon {...props} icon={icon} />}
            right={(props) => <List.Icon {...props} icon="chevron-right" />}
            onPress={() => {
                openAtStore(storeId, path)
            }}
        />
    )
}

interface HomeProps {
    readonly home: OwnerHome
}

/** What a new store needs before anything else can happen. */
export function SetUpPrompts({ home }: HomeProps): ReactNode {
    const { t } = useTranslation()
    const prompts = [
        ...home.withoutShiftTypes.map((storeId) => ({
            storeId,
            path: '/owner/shift-types',
            icon: 'shape-outline',
            title: t('home.addShiftTypes'),
            text: t('home.addShiftTypesHint'),
        })),
        ...home.withoutStaff.map((storeId) => ({
            storeId,
            path: '/owner/invite',
            icon: 'account-plus-outline',
            title: t('home.inviteStaff'),
            text: t('home.inviteStaffHint'),
        })),
    ]
    if (prompts.length === 0) return null
    return (
        <>
            <SectionTitle title={t('home.setUp')} />
            <Card mode="outlined" style={layout.card}>
                {prompts.map((prompt) => (
                    <ErrandRow key={prompt.storeId + prompt.path} {...prompt} />
                ))}
            </Card>
        </>
    )
}

/** People who asked to join, and requests for a day off or a substitute. */
export function WaitingForOwner({
    home: { applicants, requests },
}: HomeProps): ReactNode {
    const { t } = useTranslation()
    const total = applicants.length + requests.total
    if (total === 0) return null
    return (
        <>
            <SectionTitle title={t('home.requests', { total })} />
            <Paged items={applicants} first={3}>
                {({ membershipId, storeId, name }) => (
                    <ErrandRow
                        key={membershipId}
                        storeId={storeId}
                        path={`/owner/member/${membershipId}`}
                        icon="account-plus-outline"
                        title={name}
                        text={t('home.wantsToJoin')}
                    />
                )}
            </Paged>
            {requests.soonest.map(
                ({ id, storeId, name, type, date, shiftName }) => (
                    <ErrandRow
                        key={id}
                        storeId={storeId}
                        path="/owner/requests"
                        icon="swap-horizontal"
                        title={name}
                        text={t(`home.request.${type}`, { date, shiftName })}
                    />
                ),
            )}
        </>
    )
}
