import type { FileContent } from '@staff/core/contract/route'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Appbar } from 'react-native-paper'
import { useTask } from '@/api/useTask'
import { shareFile } from '@/services/files'
import { useOffline } from '@/state/connection'
import { layout } from './layout'

interface ExportActionProps {
    readonly download: () => Promise<FileContent>
    readonly disabled?: boolean
}

export function ExportAction({
    download,
    disabled = false,
}: ExportActionProps): ReactNode {
    const { t } = useTranslation()
    const offline = useOffline()
    const task = useTask()
    return (
        <Appbar.Action
            style={layout.thumb}
            icon="tray-arrow-down"
            accessibilityLabel={t('common.exportCsv')}
            disabled={disabled || offline || task.pending}
            onPress={() => {
                task.start(() => download().then(shareFile))
            }}
        />
    )
}
