import {
    DocumentInput,
    DocumentType,
    MAX_DOCUMENT_BYTES,
    MAX_DOCUMENT_MB,
} from '@staff/core/contract/documents'
import { problem } from '@staff/core/contract/fields'
import { useState, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useApiForm } from '@/api/useApiForm'
import { useTask } from '@/api/useTask'
import { useWrite } from '@/api/useWrite'
import { Button } from '@/components/Button'
import { ChoiceField } from '@/components/form/ChoiceField'
import { FieldNote } from '@/components/form/FieldNote'
import { FormDialog } from '@/components/form/FormDialog'
import { WhenField } from '@/components/form/WhenField'
import { layout } from '@/components/layout'
import { pickFile, type FileKind, type PickedFile } from '@/services/pickFile'
import { report } from '@/state/snackbar'

/** A certificate with no date would never be warned of. */
const DatedDocument = DocumentInput.refine(
    ({ type, expiresOn }) => type !== 'health_cert' || expiresOn !== null,
    problem('required', 'expiresOn'),
)

interface UploadDialogProps {
    readonly membershipId: string
    readonly onClose: () => void
}

export function UploadDialog({
    membershipId,
    onClose,
}: UploadDialogProps): ReactNode {
    const { t } = useTranslation()
    const upload = useWrite('uploadDocument')
    const task = useTask()
    // The bytes stay out of the form, which copies and compares its values.
    const [picked, setPicked] = useState<PickedFile | null>(null)
    const form = useApiForm(
        DatedDocument,
        { type: 'contract', expiresOn: '', fileName: '' },
        async ({ expiresOn, ...fields }) => {
            await upload(
                { membershipId, ...fields, expiresOn: expiresOn ?? '' },
                picked?.bytes ?? undefined,
            )
            report(t('common.saved'))
            onClose()
        },
    )
    const { field, fieldState } = useController({
        control: form.control,
        name: 'fileName',
    })

    async function pick(kind: FileKind): Promise<void> {
        const file = await pickFile(kind, MAX_DOCUMENT_BYTES)
        if (!file) return
        setPicked(file)
        field.onChange(file.bytes ? file.name : '')
    }

    const limit = { limit: MAX_DOCUMENT_MB }
    const tooLarge =
        picked?.bytes === null ? t('documents.tooLarge', limit) : undefined
    return (
        <FormDialog
            title={t('documents.add')}
            form={form}
            submitLabel={t('documents.upload')}
            onClose={onClose}
        >
            <View>
                <View style={layout.row}>
                    {(['photo', 'pdf'] as const).map((kind) => (
                        <Button
                            key={kind}
                            mode="outlined"
                            icon={
                                kind === 'photo'
                                    ? 'image-outline'
                                    : 'file-pdf-box'
                            }
                            style={layout.grow}
                            onPress={() => {
                                task.start(() => pick(kind))
                            }}
                        >
                            {t(`documents.pick.${kind}`)}
                        </Button>
                    ))}
                </View>
                <FieldNote
                    error={
                        tooLarge ??
                        (fieldState.error && t('documents.chooseFile', limit))
                    }
                    hint={
                        picked
                            ? t('documents.chosen', { name: picked.name })
                            : t('documents.chooseFile', limit)
                    }
                />
            </View>
            <ChoiceField
                control={form.control}
                name="type"
                label={t('documents.type')}
                choices={DocumentType.options.map((value) => ({
                    value,
                    label: t(`documents.types.${value}`),
                }))}
            />
            <WhenField
                control={form.control}
                name="expiresOn"
                mode="date"
                label={t('documents.expiresOn')}
                hint={t('documents.expiresHint')}
            />
        </FormDialog>
    )
}
