import type { Member } from '@staff/core/contract/staff'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { Button } from '@/components/Button'
import { AppDialog } from '@/components/AppDialog'
import { Chips } from '@/components/Chips'
import { useFormats } from '@/i18n/language'

interface MemberDialogProps {
    readonly title: string
    readonly members: readonly Member[]
    readonly chosen?: Member
    readonly onChoose: (member: Member) => void
    readonly onClose: () => void
    /** Buttons beside Cancel. */
    readonly children?: ReactNode
}

export function MemberDialog({
    title,
    members,
    chosen,
    onChoose,
    onClose,
    children,
}: MemberDialogProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const byId = new Map(members.map((member) => [member.id, member]))
    const choices = ['active', 'left'].flatMap((state) =>
        members
            .filter((member) => member.state === state)
            .map(({ id, listedName: name, leftAt }) => ({
                value: id,
                label: leftAt ? `${name} (–${format.fullDay(leftAt)})` : name,
            })),
    )
    return (
        <AppDialog
            title={title}
            onClose={onClose}
            actions={
                <>
                    <Button onPress={onClose}>{t('common.cancel')}</Button>
                    {children}
                </>
            }
        >
            {choices.length === 0 && (
                <Text variant="bodyMedium">{t('attendance.noStaff')}</Text>
            )}
            <Chips
                choices={choices}
                selected={chosen ? [chosen.id] : []}
                onPress={(id) => {
                    const member = byId.get(id)
                    onClose()
                    if (member) onChoose(member)
                }}
            />
        </AppDialog>
    )
}
