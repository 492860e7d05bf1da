import type { ReplyOf } from '@staff/core/contract/routes'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChoiceField } from '@/components/form/ChoiceField'
import type { FieldProps } from '@/components/form/field'
import { Loaded } from '@/components/Loaded'

interface ColleagueFieldProps<Values extends FieldValues> extends Pick<
    FieldProps<Values>,
    'control' | 'name'
> {
    readonly colleagues: UseQueryResult<ReplyOf<'shiftColleagues'>>
    /** Adds a first choice that names nobody. */
    readonly nobodyLabel?: string
}

export function ColleagueField<Values extends FieldValues>({
    colleagues,
    nobodyLabel,
    ...field
}: ColleagueFieldProps<Values>): ReactNode {
    const { t } = useTranslation()
    const nobody = nobodyLabel
        ? [{ id: '', name: nobodyLabel, busy: false }]
        : []
    return (
        <Loaded query={colleagues}>
            {(people) => (
                <ChoiceField
                    {...field}
                    label={t('schedule.shift.taker')}
                    hint={
                        people.length === 0
                            ? t('schedule.shift.noColleagues')
                            : undefined
                    }
                    choices={[...nobody, ...people].map(
                        ({ id, name, busy }) => ({
                            value: id,
                            label: busy
                                ? t('schedule.shift.busy', { name })
                                : name,
                        }),
                    )}
                />
            )}
        </Loaded>
    )
}
