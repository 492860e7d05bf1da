import type { FileContent } from '@staff/core/contract/route'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet } from 'react-native'
import { Button } from 'react-native-paper'
import { useTask } from '@/api/useTask'
import { AppDialog } from '@/components/AppDialog'
import { shareFile } from '@/services/files'

/** Most browsers cannot draw HEIC. */
export const canPreview = ({ type }: FileContent): boolean =>
    /^image\/(jpeg|png|webp)$/.test(type)

// A call takes only so many arguments.
const CHUNK = 8192

/** Drawn from memory, so that no copy is left in an image cache on disk. */
function dataUriOf({ type, bytes }: FileContent): string {
    let binary = ''
    for (let start = 0; start < bytes.length; start += CHUNK)
        binary += String.fromCharCode(...bytes.subarray(start, start + CHUNK))
    return `data:${type};base64,${btoa(binary)}`
}

interface PhotoDialogProps {
    readonly title: string
    readonly photo: FileContent
    readonly onClose: () => void
}

export function PhotoDialog({
    title,
    photo,
    onClose,
}: PhotoDialogProps): ReactNode {
    const { t } = useTranslation()
    const task = useTask()
    return (
        <AppDialog
            title={title}
            onClose={onClose}
            actions={
                <>
                    <Button
                        onPress={() => {
                            task.start(() => shareFile(photo))
                        }}
                    >
                        {t('documents.share')}
                    </Button>
                    <Button onPress={onClose}>{t('common.close')}</Button>
                </>
            }
        >
            <Image
                accessible
                accessibilityLabel={photo.name}
                source={{ uri: dataUriOf(photo) }}
                resizeMode="contain"
                style={styles.photo}
            />
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    photo: { width: '100%', aspectRatio: 3 / 4 },
})
