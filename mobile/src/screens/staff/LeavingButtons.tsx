import { LeavingInput, type MemberDetail } from '@staff/core/contract/staff'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { Callout } from '@/components/Callout'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { DialogButton } from '@/components/DialogButton'
import { FormDialog } from '@/components/form/FormDialog'
import { WhenField } from '@/components/form/WhenField'
import { WriteButton } from '@/components/WriteButton'
import { report } from '@/state/snackbar'
import { useToday } from '@/state/useNow'
import { goBack } from '@/utils/goBack'

interface LeavingProps {
    readonly member: MemberDetail
}

interface LastDayDialogProps extends LeavingProps {
    readonly onClose: () => void
}

function LastDayDialog({ member, onClose }: LastDayDialogProps): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const end = useWrite('endMembership')
    const form = useApiForm(
        LeavingInput,
        { leftAt: member.leftAt ?? today },
        async ({ leftAt }) => {
            await end({ membershipId: member.id, leftAt })
            report(t('staff.leavesOn', { leftAt }))
            onClose()
        },
    )
    return (
        <FormDialog
            title={t('staff.end')}
            form={form}
            submitLabel={t('staff.setLastDay')}
            onClose={onClose}
        >
            <Text variant="bodyMedium">
                {t('staff.endText', { name: member.name })}
            </Text>
            <WhenField
                control={form.control}
                name="leftAt"
                mode="date"
                label={t('staff.leftAt')}
            />
        </FormDialog>
    )
}

export function LeavingButtons({ member }: LeavingProps): ReactNode {
    const { t } = useTranslation()
    const resume = useWrite('resumeMembership')
    const remove = useWrite('removeMember')
    const [dialog, setDialog] = useState<'end' | 'resume' | null>(null)
    const close = (): void => {
        setDialog(null)
    }
    return (
        <>
            {member.state === 'left' && (
                <Callout tone="info" text={t('staff.rejoinHint')} />
            )}
            <WriteButton
                mode="outlined"
                onPress={() => {
                    setDialog('end')
                }}
            >
                {t(
                    member.leftAt === null
                        ? 'staff.end'
                        : 'staff.changeLastDay',
                )}
            </WriteButton>
            {member.leftAt !== null && (
                <WriteButton
                    onPress={() => {
                        setDialog('resume')
                    }}
                >
                    {t('staff.resume')}
                </WriteButton>
            )}
            {member.removable && (
                <DialogButton label={t('staff.remove')}>
                    {(onClose) => (
                        <ConfirmDialog
                            title={t('staff.removeTitle', {
                                name: member.name,
                            })}
                            text={t('staff.removeText')}
                            confirmLabel={t('common.delete')}
                            onConfirm={() =>
                                remove({ membershipId: member.id }).then(goBack)
                            }
                            onClose={onClose}
                        />
                    )}
                </DialogButton>
            )}
            {dialog === 'end' && (
                <LastDayDialog member={member} onClose={close} />
            )}
            {dialog === 'resume' && (
                <ConfirmDialog
                    title={t('staff.resume')}
                    text={t('staff.resumeText')}
                    confirmLabel={t('staff.keepOn')}
                    onConfirm={() => resume({ membershipId: member.id })}
                    onClose={close}
                />
            )}
        </>
    )
}
