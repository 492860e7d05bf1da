import { zodResolver } from '@hookform/resolvers/zod'
import { describeIssue } from '@staff/core/i18n/problems'
import { useState } from 'react'
import {
    get,
    useForm,
    useFormState,
    type Control,
    type DefaultValues,
    type FieldValues,
    type Path,
    type UseFormSetValue,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { useSharedWords } from '@/i18n/language'
import { isRefusal, messageOf } from './apiError'

export interface FormStatus {
    readonly submit: () => void
    readonly pending: boolean
    readonly dirty: boolean
    readonly saved: boolean
    /** What went wrong, for showing by the button. */
    readonly failure: string | null
    /** The failure was the network's or the server's, so the same input may yet work. */
    readonly canRetry: boolean
}

export interface ApiForm<Values extends FieldValues> extends FormStatus {
    /** For the fields and `useWatch`. React Compiler leaves `watch()` stale. */
    readonly control: Control<Values>
    readonly setValue: UseFormSetValue<Values>
}

/** A form that checks itself with a schema of the contract, and shows the server's refusals beside their fields. */
export function useApiForm<
    Values extends FieldValues,
    Parsed extends FieldValues,
>(
    schema: z.ZodType<Parsed, Values>,
    defaultValues: NoInfer<DefaultValues<Values>>,
    save: (values: Parsed) => Promise<unknown>,
): ApiForm<Values> {
    const { t } = useTranslation()
    const words = useSharedWords()
    const [failure, setFailure] = useState<{
        text: string
        canRetry: boolean
    } | null>(null)
    const [saved, setSaved] = useState(false)
    const { control, handleSubmit, setError, setValue, getValues } = useForm<
        Values,
        unknown,
        Parsed
    >({
        defaultValues,
        resolver: zodResolver(schema, {
            error: (issue) => describeIssue(issue, words),
        }),
    })
    const { isDirty, isSubmitting, errors } = useFormState({ control })

    function showFailure(error: unknown): void {
        const fields = Object.entries(
            isRefusal(error) ? (error.reply?.fields ?? {}) : {},
        )
        const own = fields.filter(
            ([name]) => get(getValues(), name) !== undefined,
        )
        for (const [name, message] of own)
            setError(name as Path<Values>, { message })
        if (own.length === 0)
            setFailure({ text: messageOf(error), canRetry: !isRefusal(error) })
    }

    return {
        control: control as unknown as Control<Values>,
        setValue,
        pending: isSubmitting,
        dirty: isDirty,
        saved,
        failure:
            Object.keys(errors).length > 0
                ? t('common.checkFields')
                : (failure?.text ?? null),
        canRetry: failure?.canRetry ?? false,
        submit: () => {
            if (isSubmitting) return
            setFailure(null)
            void handleSubmit((values) =>
                save(values).then(() => {
                    setSaved(true)
                }, showFailure),
            )()
        },
    }
}
