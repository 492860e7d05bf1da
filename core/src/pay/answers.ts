import type { FindingAnswer } from '../contract/payDraft'

/** "Add all" answers the open findings, but leaves out the one that lowers pay. */
export const addAll = (findings: readonly FindingAnswer[]): FindingAnswer[] =>
    findings
        .filter(({ amount, answer }) => answer === 'open' && amount > 0)
        .map(({ kind, amount }) => ({ kind, amount, answer: 'added' }))
