export const payroll = `
create table "payStubs" (
    id text not null primary key,
    "storeId" text not null references stores,
    "membershipId" text not null references memberships,
    month text not null,
    "sentAt" bigint,
    "supersededAt" bigint,
    "payDate" text not null,
    "workedMin" integer not null,
    "basePay" bigint not null,
    "weeklyHolidayPay" bigint not null,
    "overtimePay" bigint not null,
    "nightPay" bigint not null,
    "holidayPay" bigint not null,
    gross bigint not null,
    deductions bigint not null,
    net bigint not null,
    "earlierNet" bigint,
    choices text not null,
    result text not null,
    "settledResult" text,
    statement text
);
create index "stubsByStore" on "payStubs" ("storeId", month);
create index "stubsByMember" on "payStubs" ("membershipId", month);
create unique index "oneDraft" on "payStubs" ("membershipId", month) where "sentAt" is null;
create unique index "oneStubInForce" on "payStubs" ("membershipId", month) where "sentAt" is not null and "supersededAt" is null;

create table "extraHolidays" (
    date text not null primary key,
    name text not null
)
`
