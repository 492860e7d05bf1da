import { zodResolver } from '@hookform/resolvers/zod'
import { describeIssue } from '@staff/core/i18n/problems'
import { useEffect, useRef, useState } from 'react'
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
import { guardAgainstDoubleTap } from '@/state/tapGuard'
import { isRefusal } from './apiError'
import { useFailure } from './useFailure'

export interface FormStatus {
    readonly submit: () => void
    readonly pending: boolean
    readonly dirty: boolean
    readonly saved: boolean
    /** What went wrong, for showing by the button. */
    readonly failure: string | null
    readonly canRetry: boolean
    /** What looks like a slip. Submitting the same values again saves them all the same. */
    readonly doubt: string | null
}

export interface ApiForm<Values extends FieldValues> extends FormStatus {
    /** For the fields and `useWatch`. React Compiler leaves `watch()` stale. */
    readonly control: Control<Values>
    readonly setValue: UseFormSetValue<Values>
    /** Starts again from other values. */
    readonly reset: (values: Values) => void
}

export type Doubts = readonly (string | false | null | undefined)[]

interface Asked {
    readonly text: string
    /** The values that it is about. */
    readonly typed: string
    readonly byServer: boolean
}

/**
 * A form that checks itself with a schema of the contract, and shows the server's refusals beside their fields.
 * `save` is told when the user has confirmed what the server asked.
 */
export function useApiForm<
    Values extends FieldValues,
    Parsed extends FieldValues,
>(
    schema: z.ZodType<Parsed, Values>,
    defaultValues: NoInfer<DefaultValues<Values>>,
    save: (values: Parsed, confirmed: boolean) => Promise<unknown>,
    doubtsAbout?: (values: Parsed) => Doubts | Promise<Doubts>,
): ApiForm<Values> {
    const { t } = useTranslation()
    const words = useSharedWords()
    const [failure, setFailure] = useFailure()
    const [asked, setAsked] = useState<Asked | null>(null)
    const [saved, setSaved] = useState(false)
    const lastSent = useRef<string>(null)
    const {
        control,
        handleSubmit,
        setError,
        setValue,
        getValues,
        reset,
        subscribe,
    } = useForm<Values, unknown, Parsed>({
        defaultValues,
        resolver: zodResolver(schema, {
            error: (issue) => describeIssue(issue, words),
        }),
    })
    const { isDirty, isSubmitting, errors } = useFormState({ control })
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values }) => {
                    setAsked((last) =>
                        last?.typed === JSON.stringify(values) ? last : null,
                    )
                },
            }),
        [subscribe],
    )

    function ask(text: string, byServer: boolean): void {
        guardAgainstDoubleTap()
        setAsked({ text, byServer, typed: JSON.stringify(getValues()) })
    }

    function showFailure(error: unknown): void {
        const reply = isRefusal(error) ? error.reply : undefined
        if (reply?.confirmable) {
            ask(reply.message, true)
            return
        }
        const own = Object.entries(reply?.fields ?? {}).filter(
            ([name]) => get(getValues(), name) !== undefined,
        )
        for (const [name, message] of own)
            setError(name as Path<Values>, { message })
        if (own.length === 0) setFailure(error)
    }

    async function send(values: Parsed): Promise<void> {
        const typed = JSON.stringify(getValues())
        // A retry is not doubted: the first try may have gone through, and would look like a duplicate.
        const doubts =
            asked || typed === lastSent.current
                ? []
                : ((await doubtsAbout?.(values)) ?? []).filter(Boolean)
        if (doubts.length > 0) {
            ask(doubts.join('\n'), false)
            return
        }
        lastSent.current = typed
        await save(values, asked?.byServer ?? false)
        setSaved(true)
    }

    return {
        control: control as unknown as Control<Values>,
        setValue,
        reset: (values) => {
            setFailure(null)
            reset(values)
        },
        pending: isSubmitting,
        dirty: isDirty,
        saved,
        failure:
            Object.keys(errors).length > 0
                ? t('common.checkFields')
                : (failure?.text ?? null),
        canRetry: failure?.canRetry ?? false,
        doubt: asked?.text ?? null,
        submit: () => {
            if (isSubmitting) return
            setFailure(null)
            void handleSubmit((values) => send(values).catch(showFailure))()
        },
    }
}
