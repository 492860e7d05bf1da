import * as clock from './clock'
import * as common from './common'
import * as office from './office'
import * as pay from './pay'
import * as payroll from './payroll'
import * as schedule from './schedule'
import * as signIn from './signIn'
import * as staff from './staff'

const en = {
    errors: {
        ...common.en.errors,
        ...signIn.en.errors,
        ...staff.en.errors,
        ...schedule.en.errors,
        ...clock.en.errors,
        ...payroll.en.errors,
        ...office.en.errors,
    },
    notices: {
        ...signIn.en.notices,
        ...staff.en.notices,
        ...schedule.en.notices,
        ...clock.en.notices,
        ...payroll.en.notices,
        ...office.en.notices,
    },
    problems: common.en.problems,
    clock: clock.en.words,
    payroll: payroll.en.words,
    signIn: signIn.en.words,
    pay: pay.en,
}

export type SharedWords = typeof en

const ko: SharedWords = {
    errors: {
        ...common.ko.errors,
        ...signIn.ko.errors,
        ...staff.ko.errors,
        ...schedule.ko.errors,
        ...clock.ko.errors,
        ...payroll.ko.errors,
        ...office.ko.errors,
    },
    notices: {
        ...signIn.ko.notices,
        ...staff.ko.notices,
        ...schedule.ko.notices,
        ...clock.ko.notices,
        ...payroll.ko.notices,
        ...office.ko.notices,
    },
    problems: common.ko.problems,
    clock: clock.ko.words,
    payroll: payroll.ko.words,
    signIn: signIn.ko.words,
    pay: pay.ko,
}

/** The words that both the server and the app use. */
export const sharedWords = { en, ko }
