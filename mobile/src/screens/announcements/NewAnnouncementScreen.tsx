import {
    AnnouncementInput,
    MAX_ANNOUNCEMENT_LENGTH,
} from '@staff/core/contract/announcements'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormScreen } from '@/components/form/FormScreen'
import { TextField } from '@/components/form/TextField'
import { useStoreAtOpening } from '@/context/me'
import { report } from '@/state/snackbar'
import { goBack } from '@/utils/goBack'

export function NewAnnouncementScreen(): ReactNode {
    const { t } = useTranslation()
    const store = useStoreAtOpening()
    const post = useWrite('postAnnouncement')
    const form = useApiForm(
        AnnouncementInput,
        { title: '', body: '' },
        async (words) => {
            await post({ storeId: store.id, ...words })
            report(t('announcements.posted'))
        },
    )
    return (
        <FormScreen
            title={t('announcements.new')}
            form={form}
            leave={goBack}
            submitLabel={t('announcements.post')}
        >
            <TextField
                control={form.control}
                name="title"
                limit={MAX_ANNOUNCEMENT_LENGTH.title}
                label={t('announcements.title')}
            />
            <TextField
                control={form.control}
                name="body"
                limit={MAX_ANNOUNCEMENT_LENGTH.body}
                label={t('announcements.body')}
                hint={t('announcements.audience', { store: store.name })}
                multiline
                numberOfLines={10}
            />
        </FormScreen>
    )
}
