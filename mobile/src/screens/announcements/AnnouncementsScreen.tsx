import type { Announcement } from '@staff/core/contract/announcements'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWrite } from '@/api/useWrite'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { Screen } from '@/components/Screen'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { WriteButton } from '@/components/WriteButton'
import { useStore } from '@/context/me'
import { AnnouncementPages } from './AnnouncementPages'

export function AnnouncementsScreen(): ReactNode {
    const { t } = useTranslation()
    const { id } = useStore()
    const remove = useWrite('deleteAnnouncement')
    const [deleting, setDeleting] = useState<Announcement | null>(null)
    return (
        <Screen
            title={t('nav.announcements')}
            header={<StoreSwitcher />}
            footer={
                <WriteButton
                    mode="contained"
                    icon="pencil-outline"
                    onPress={() => {
                        router.push('/owner/new-announcement')
                    }}
                >
                    {t('announcements.write')}
                </WriteButton>
            }
        >
            <AnnouncementPages
                key={id}
                storeId={id}
                emptyText={t('announcements.emptyForOwner')}
                onDelete={setDeleting}
            />
            {deleting && (
                <ConfirmDialog
                    title={t('announcements.deleteTitle')}
                    text={t('announcements.deleteText', {
                        title: deleting.title,
                    })}
                    confirmLabel={t('common.delete')}
                    onConfirm={() => remove({ announcementId: deleting.id })}
                    onClose={() => {
                        setDeleting(null)
                    }}
                />
            )}
        </Screen>
    )
}
