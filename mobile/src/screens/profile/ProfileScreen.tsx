import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { List } from 'react-native-paper'
import { Fact } from '@/components/Fact'
import { Screen } from '@/components/Screen'
import { SectionTitle } from '@/components/SectionTitle'
import { WriteButton } from '@/components/WriteButton'
import { useMe } from '@/context/me'
import { groupPhone } from '@/utils/groupPhone'
import { DeleteAccountItem } from './DeleteAccountItem'
import { MyStores } from './MyStores'
import { ProfileDialog } from './ProfileDialog'
import { SignOutItem } from './SignOutItem'

const WAYS_IN = [
    { label: 'join', icon: 'account-plus-outline', path: '/join-store' },
    { label: 'create', icon: 'store-plus-outline', path: '/create-store' },
] as const

export function ProfileScreen(): ReactNode {
    const { t } = useTranslation()
    const { user } = useMe()
    const [editing, setEditing] = useState(false)
    return (
        <Screen title={t('nav.profile')}>
            <SectionTitle title={t('profile.about')}>
                <WriteButton
                    icon="pencil-outline"
                    accessibilityLabel={t('profile.edit')}
                    onPress={() => {
                        setEditing(true)
                    }}
                >
                    {t('common.edit')}
                </WriteButton>
            </SectionTitle>
            <Fact label={t('profile.name')} value={user.displayName} />
            <Fact
                label={t('profile.phone')}
                value={user.phone ? groupPhone(user.phone) : t('staff.none')}
            />

            <SectionTitle title={t('profile.stores')} />
            <MyStores />
            {WAYS_IN.map(({ label, icon, path }) => (
                <List.Item
                    key={path}
                    role="button"
                    title={t(`profile.${label}`)}
                    left={(props) => <List.Icon {...props} icon={icon} />}
                    onPress={() => {
                        router.push(path)
                    }}
                />
            ))}

            <SectionTitle title={t('profile.account')} />
            <SignOutItem />
            <DeleteAccountItem />
            {editing && (
                <ProfileDialog
                    user={user}
                    onClose={() => {
                        setEditing(false)
                    }}
                />
            )}
        </Screen>
    )
}
