import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { WriteButton } from '@/components/WriteButton'
import { UploadDialog } from './UploadDialog'

interface AddDocumentButtonProps {
    readonly membershipId: string
    readonly mode: 'text' | 'contained'
}

export function AddDocumentButton({
    membershipId,
    mode,
}: AddDocumentButtonProps): ReactNode {
    const { t } = useTranslation()
    const [open, setOpen] = useState(false)
    return (
        <>
            <WriteButton
                mode={mode}
                icon="plus"
                onPress={() => {
                    setOpen(true)
                }}
            >
                {t('documents.add')}
            </WriteButton>
            {open && (
                <UploadDialog
                    membershipId={membershipId}
                    onClose={() => {
                        setOpen(false)
                    }}
                />
            )}
        </>
    )
}
