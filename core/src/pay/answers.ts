import type { FindingAnswer } from '../contract/payDraft'

/** "Add all" answers the open findings, but leaves out those that lower pay. */
export const addAll = (findings: readonly FindingAnswer[]): FindingAnswer[] =>
    findings
        .filter(({ amount, answer }) => answer === 'open' && amount > 0)
        .map(({ kind, amount }) => ({ kind, amount, answer: 'added' }))

/** A finding has one answer: the latest. */
export const withAnswers = (
    earlier: readonly FindingAnswer[],
    later: readonly FindingAnswer[],
): FindingAnswer[] => [
    ...new Map(
        [...earlier, ...later].map(({ kind, amount, answer }) => [
            kind,
            { kind, amount, answer },
        ]),
    ).values(),
]
