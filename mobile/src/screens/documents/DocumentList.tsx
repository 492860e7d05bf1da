import type { StaffDocument } from '@staff/core/contract/documents'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useRead } from '@/api/useRead'
import { useWrite } from '@/api/useWrite'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { EmptyState } from '@/components/EmptyState'
import { Loaded } from '@/components/Loaded'
import { SwipeRow } from '@/components/SwipeRow'
import { DocumentRow } from './DocumentRow'

interface DocumentListProps {
    readonly membershipId: string
}

export function DocumentList({ membershipId }: DocumentListProps): ReactNode {
    const { t } = useTranslation()
    const documents = useRead('documents', { membershipId })
    const remove = useWrite('deleteDocument')
    const [deleting, setDeleting] = useState<StaffDocument | null>(null)

    const row = (document: StaffDocument): ReactNode =>
        document.deletable ? (
            <SwipeRow
                key={document.id}
                remove={{
                    icon: 'delete-outline',
                    label: t('documents.deleteNamed', {
                        name: document.fileName,
                    }),
                    onAction: () => {
                        setDeleting(document)
                    },
                }}
            >
                <DocumentRow document={document} />
            </SwipeRow>
        ) : (
            <DocumentRow key={document.id} document={document} />
        )

    return (
        <>
            <Loaded query={documents}>
                {(list) =>
                    list.length === 0 ? (
                        <EmptyState
                            icon="file-document-outline"
                            text={t('documents.empty')}
                        />
                    ) : (
                        list.map(row)
                    )
                }
            </Loaded>
            {deleting && (
                <ConfirmDialog
                    title={t('documents.deleteTitle')}
                    text={t('documents.deleteText', {
                        name: deleting.fileName,
                    })}
                    confirmLabel={t('common.delete')}
                    onConfirm={() => remove({ documentId: deleting.id })}
                    onClose={() => {
                        setDeleting(null)
                    }}
                />
            )}
        </>
    )
}
