import { accounts } from './accounts'
import { announcements } from './announcements'
import { attendance } from './attendance'
import { documents } from './documents'
import { payroll } from './payroll'
import { sales } from './sales'
import { schedule } from './schedule'
import { signIn } from './signIn'
import { staff } from './staff'

export const firstFormat = [
    'create table formats (version integer not null primary key)',
    accounts,
    signIn,
    staff,
    schedule,
    attendance,
    payroll,
    sales,
    announcements,
    documents,
].join(';')
