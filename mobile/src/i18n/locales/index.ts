import * as account from './account'
import * as announcements from './announcements'
import * as attendance from './attendance'
import * as clock from './clock'
import * as common from './common'
import * as corrections from './corrections'
import * as severance from './severance'
import * as documents from './documents'
import * as failure from './failure'
import * as home from './home'
import * as inbox from './inbox'
import * as invite from './invite'
import * as nav from './nav'
import * as payroll from './payroll'
import * as profile from './profile'
import * as qr from './qr'
import * as requests from './requests'
import * as sales from './sales'
import * as schedule from './schedule'
import * as settings from './settings'
import * as signIn from './signIn'
import * as staff from './staff'
import * as start from './start'
import * as store from './store'
import * as storeDetails from './storeDetails'
import * as stub from './stub'
import * as terms from './terms'
import * as update from './update'

/** One file for each feature, with its English and its Korean side by side. */
const features = {
    account,
    announcements,
    attendance,
    clock,
    common,
    corrections,
    documents,
    failure,
    home,
    inbox,
    invite,
    nav,
    payroll,
    profile,
    qr,
    requests,
    sales,
    schedule,
    settings,
    severance,
    signIn,
    staff,
    start,
    store,
    storeDetails,
    stub,
    terms,
    update,
}

type Words = { [Name in keyof typeof features]: (typeof features)[Name]['en'] }

const wordsIn = (language: 'en' | 'ko'): Words =>
    Object.fromEntries(
        Object.entries(features).map(([name, words]) => [
            name,
            words[language],
        ]),
    ) as Words

export const appWords = { en: wordsIn('en'), ko: wordsIn('ko') }
