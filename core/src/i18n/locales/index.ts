import * as announcements from './announcements'
import * as clock from './clock'
import * as common from './common'
import * as documents from './documents'
import * as pay from './pay'
import * as payroll from './payroll'
import * as sales from './sales'
import * as schedule from './schedule'
import * as signIn from './signIn'
import * as staff from './staff'

const wordsIn = (language: 'en' | 'ko') => ({
    errors: {
        ...common[language].errors,
        ...signIn[language].errors,
        ...staff[language].errors,
        ...schedule[language].errors,
        ...clock[language].errors,
        ...payroll[language].errors,
        ...sales[language].errors,
        ...documents[language].errors,
    },
    notices: {
        ...signIn[language].notices,
        ...staff[language].notices,
        ...schedule[language].notices,
        ...clock[language].notices,
        ...payroll[language].notices,
        ...announcements[language].notices,
    },
    problems: common[language].problems,
    clock: clock[language].words,
    payroll: payroll[language].words,
    schedule: schedule[language].words,
    signIn: signIn[language].words,
    pay: pay[language],
})

export type SharedWords = ReturnType<typeof wordsIn>

/** The words that both the server and the app use. */
export const sharedWords = { en: wordsIn('en'), ko: wordsIn('ko') }
