import type { Colleague } from '@staff/core/contract/schedule'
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
    /** Read outside the dialog, whose children are cut off from the navigator. */
    readonly colleagues: UseQueryResult<Colleague[]>
    /** Adds a first choice that names nobody. */
    readonly nobodyLabel?: string
}

export function ColleagueField<Values extends FieldValues>({
    colleagues,
    nobodyLabel,
    ...field
}: ColleagueFieldProps<Values>): ReactNode {
    const { t } = useTranslation()
    const nobody = nobodyLabel ? [{ id: '', name: nobodyLabel }] : []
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
                    choices={[...nobody, ...people].map(({ id, name }) => ({
                        value: id,
                        label: name,
                    }))}
                />
            )}
        </Loaded>
    )
}
