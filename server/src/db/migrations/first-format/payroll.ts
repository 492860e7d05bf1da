export const payroll = `
create table "payStubs" (
    id text not null primary key,
    "storeId" text not null references stores,
    "membershipId" text not null references memberships,
    month text not null,
    "sentAt" bigint
);
create index "stubsByStore" on "payStubs" ("storeId", month);
create unique index "oneDraft" on "payStubs" ("membershipId", month) where "sentAt" is null
`
