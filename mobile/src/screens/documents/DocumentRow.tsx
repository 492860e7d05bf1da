import type { StaffDocument } from '@staff/core/contract/documents'
import type { FileContent } from '@staff/core/contract/route'
import { dayOf } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, List, Text } from 'react-native-paper'
import { call } from '@/api/client'
import { useTask } from '@/api/useTask'
import { ExpiryBadge } from '@/components/ExpiryBadge'
import { shareFile } from '@/services/files'
import { canPreview, PhotoDialog } from './PhotoDialog'

interface DocumentRowProps {
    readonly document: StaffDocument
}

export function DocumentRow({ document }: DocumentRowProps): ReactNode {
    const { t } = useTranslation()
    const task = useTask()
    const [photo, setPhoto] = useState<FileContent | null>(null)
    const {
        id,
        type,
        fileName,
        contentType,
        expiresOn,
        expired,
        renewed,
        filedByOwner,
        uploadedAt,
    } = document
    const title = t(`documents.types.${type}`)
    const icon =
        contentType === 'application/pdf' ? 'file-pdf-box' : 'image-outline'

    async function open(): Promise<void> {
        const file = await call('documentFile', { documentId: id })
        if (canPreview(file)) setPhoto(file)
        else await shareFile(file)
    }

    return (
        <>
            <List.Item
                role="button"
                title={title}
                description={({ color }) => (
                    <View style={styles.description}>
                        <Text
                            variant="bodyMedium"
                            numberOfLines={1}
                            style={{ color }}
                        >
                            {fileName}
                        </Text>
                        <Text variant="bodySmall" style={{ color }}>
                            {t(
                                filedByOwner
                                    ? 'documents.byOwner'
                                    : 'documents.byEmployee',
                                { date: dayOf(uploadedAt) },
                            )}
                        </Text>
                        {renewed && (
                            <Text variant="bodyMedium" style={{ color }}>
                                {t('documents.renewed', { expiresOn })}
                            </Text>
                        )}
                        {expired && !renewed && (
                            <ExpiryBadge
                                text={t('documents.expired', { expiresOn })}
                            />
                        )}
                        {!expired && expiresOn !== null && (
                            <Text variant="bodyMedium" style={{ color }}>
                                {t('documents.validUntil', { expiresOn })}
                            </Text>
                        )}
                    </View>
                )}
                left={(props) =>
                    task.pending ? (
                        <ActivityIndicator
                            accessibilityLabel={t('common.loading')}
                            style={props.style}
                        />
                    ) : (
                        <List.Icon {...props} icon={icon} />
                    )
                }
                disabled={task.pending}
                style={document.deletable && styles.besideButton}
                onPress={() => {
                    task.start(open)
                }}
            />
            {photo && (
                <PhotoDialog
                    title={title}
                    photo={photo}
                    onClose={() => {
                        setPhoto(null)
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    besideButton: { paddingRight: 0 },
    description: { gap: 2 },
})
