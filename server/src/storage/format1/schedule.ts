export const schedule = `
create table "shiftTypes" (
    id text not null primary key,
    "storeId" text not null references stores,
    name text not null,
    start text not null,
    "end" text not null,
    "breakMin" integer not null,
    color text not null
);
create index "shiftTypesByStore" on "shiftTypes" ("storeId");

create table shifts (
    id text not null primary key,
    "storeId" text not null references stores,
    "membershipId" text not null references memberships,
    "shiftTypeId" text,
    name text not null,
    color text not null,
    date text not null,
    start bigint not null,
    "end" bigint not null,
    "breakMin" integer not null,
    "publishedAt" bigint,
    "changeReason" text
);
create index "shiftsByMember" on shifts ("membershipId", start);
create index "shiftsByStore" on shifts ("storeId", start);
create index "shiftsByStart" on shifts (start);

create table requests (
    id text not null primary key,
    "storeId" text not null references stores,
    "membershipId" text not null references memberships,
    "shiftId" text not null,
    type text not null,
    "substituteMembershipId" text references memberships,
    reason text not null,
    state text not null,
    "shiftName" text not null,
    date text not null,
    start bigint not null,
    "end" bigint not null,
    "breakMin" integer not null,
    "createdAt" bigint not null,
    "decidedAt" bigint
);
create index "requestsByStore" on requests ("storeId", state, date);
create index "requestsByMember" on requests ("membershipId", date);
create index "requestPagesByStore" on requests ("storeId", id);
create index "requestPagesByMember" on requests ("membershipId", id);
create unique index "onePendingRequest" on requests ("shiftId") where state = 'pending'
`
