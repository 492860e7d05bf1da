import { ProfileInput, type User } from '@staff/core/contract/account'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { report } from '@/state/snackbar'

interface ProfileDialogProps {
    readonly user: User
    readonly onClose: () => void
}

export function ProfileDialog({
    user,
    onClose,
}: ProfileDialogProps): ReactNode {
    const { t } = useTranslation()
    const update = useWrite('updateMe')
    const form = useApiForm(
        ProfileInput,
        { displayName: user.displayName, phone: user.phone ?? '' },
        async (changes) => {
            await update(changes)
            report(t('common.saved'))
            onClose()
        },
    )
    return (
        <FormDialog title={t('profile.edit')} form={form} onClose={onClose}>
            <TextField
                control={form.control}
                name="displayName"
                label={t('profile.name')}
                hint={t('profile.nameHint')}
            />
            <TextField
                control={form.control}
                name="phone"
                label={t('profile.phone')}
                hint={t('profile.phoneHint')}
                inputMode="tel"
            />
        </FormDialog>
    )
}
