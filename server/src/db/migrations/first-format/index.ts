import { accounts } from './accounts'
import { attendance } from './attendance'
import { office } from './office'
import { payroll } from './payroll'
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
    office,
].join(';')
