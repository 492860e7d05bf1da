// A stub as an A4 page, from which the phone or the browser makes a PDF.
import escapeHtml from 'escape-html'
import type { WholeStub } from '../contract/payStub'
import type { Statement } from '../contract/payStatement'
import { formats } from '../i18n/format'
import type { Language } from '../i18n/language'
import { translatorFor } from '../i18n/translator'
import { dayOf } from '../time/seoul'
import { wordDeductions } from './deductionWording'
import {
    detailsOf,
    differenceOf,
    footnotesOf,
    particularsOf,
    printedLines,
    titleOf,
    wordLine,
    type Detail,
    type WordedLine,
} from './wording'

// The margin is the body's, since iOS ignores a page's and a browser prints its address there.
const STYLE = `
@page { size: A4; margin: 0 }
* { box-sizing: border-box }
body { margin: 0; padding: 10mm 12mm; box-decoration-break: clone; color: #000; background: #fff; overflow-wrap: anywhere; font-variant-numeric: tabular-nums;
    font: 9pt/1.35 -apple-system, 'Apple SD Gothic Neo', 'Noto Sans CJK KR', 'Malgun Gothic', sans-serif }
h1 { font-size: 16pt; margin: 0 0 8pt }
h2 { font-size: 8.5pt; margin: 8pt 0 2pt; break-after: avoid }
p { margin: 6pt 0 }
dl { margin: 0; display: grid; column-gap: 16pt }
dl div { display: flex; justify-content: space-between; gap: 8pt; border-bottom: 0.5pt solid #ccc; break-inside: avoid }
dd { margin: 0; text-align: right }
.particulars { grid-template-columns: 1fr 1fr }
.particulars div, .totals div { padding: 2.5pt 0 }
.particulars dt { color: #444; white-space: nowrap }
.totals { margin: 8pt 0 0 45% }
.totals div:first-child { font-size: 13pt; font-weight: bold; border-bottom: 1.5pt solid #000 }
.work, .detail { display: block; font-size: 7.5pt; line-height: 1.2 }
.work { columns: 2 }
.details { columns: 3; column-gap: 16pt; margin-top: 10pt }
.details h2 { margin-top: 0 }
.detail { margin-bottom: 6pt }
.detail dt { flex-shrink: 0 }
table { width: 100%; border-collapse: collapse; table-layout: fixed; margin-top: 10pt }
th, td { padding: 1.5pt 4pt; text-align: left; vertical-align: top; white-space: pre-line; border-bottom: 0.5pt solid #ccc }
th { border-top: 1pt solid #000; border-bottom: 0.5pt solid #000 }
th:first-child { width: 28% }
th:last-child { width: 18% }
th:last-child, td:last-child { text-align: right }
tr { break-inside: avoid }
tr:last-child td { font-weight: bold; border-bottom: 1pt solid #000 }
small { color: #444 }`

/** Every word on the page passes through here, so none can become markup. */
const element = (tag: string, text: string): string =>
    `<${tag}>${escapeHtml(text)}</${tag}>`

function list(style: string, details: readonly Detail[]): string {
    const items = details.map(
        ({ label, value }) =>
            `<div>${element('dt', label)}${element('dd', value)}</div>`,
    )
    return `<dl class="${style}">${items.join('')}</dl>`
}

const row = (
    cell: 'th' | 'td',
    { name, working, amount }: WordedLine,
): string =>
    `<tr>${[name, working, amount].map((text) => element(cell, text)).join('')}</tr>`

function table(
    title: string,
    lines: readonly WordedLine[],
    total: WordedLine,
    language: Language,
): string {
    const t = translatorFor(language)
    const head = row('th', {
        name: title,
        working: t('pay.statement.working'),
        amount: t('pay.statement.amount'),
    })
    return `<table>${head}${[...lines, total].map((line) => row('td', line)).join('')}</table>`
}

/** The sessions, then the days or weeks behind each other line. */
function detailSections(statement: Statement, language: Language): string {
    const t = translatorFor(language)
    const [work = '', ...others] = statement.lines.map((line) => {
        const details = detailsOf(line, statement, language)
        if (details.length === 0) return ''
        return line.kind === 'basePay'
            ? element('h2', t('pay.statement.work')) + list('work', details)
            : element('h2', t(`pay.lines.${line.kind}`)) +
                  list('detail', details)
    })
    return `${work}<div class="details">${others.join('')}</div>`
}

export const statementFileName = (
    { month, worker }: Statement,
    language: Language,
): string =>
    `${translatorFor(language)('pay.statement.fileName')}_${month}_${worker.name}`

export function statementPage(
    { statement, supersededAt }: Pick<WholeStub, 'statement' | 'supersededAt'>,
    language: Language,
): string {
    const [t, format] = [translatorFor(language), formats[language]]
    const { deductionItems, gross, deductions, net } = statement
    const total = (name: string, amount: number): WordedLine => ({
        name,
        working: '',
        amount: format.won(amount),
    })
    const body = [
        element('h1', titleOf(statement, language)),
        supersededAt === null
            ? ''
            : element(
                  'p',
                  t('pay.statement.superseded', { date: dayOf(supersededAt) }),
              ),
        list('particulars', particularsOf(statement, language)),
        table(
            t('pay.statement.pay'),
            printedLines(statement, language).map((line) =>
                'kind' in line ? wordLine(line, statement, language) : line,
            ),
            total(t('pay.statement.gross'), gross),
            language,
        ),
        table(
            t('pay.statement.deductions'),
            wordDeductions(deductionItems, gross, language),
            total(t('pay.statement.totalDeductions'), deductions),
            language,
        ),
        list('totals', [
            { label: t('pay.statement.net'), value: format.won(net) },
            ...differenceOf(statement, language),
        ]),
        detailSections(statement, language),
        `<p>${element('small', footnotesOf(statement, language).join(' '))}</p>`,
    ]
    const title = element('title', statementFileName(statement, language))
    return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">${title}<style>${STYLE}</style></head><body>${body.join('')}</body></html>`
}
