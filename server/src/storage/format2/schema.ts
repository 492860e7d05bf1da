export const schema = `
alter table memberships add column "listedName" text not null default '';
alter table memberships add column duties text;
alter table memberships add column severance text;
alter table memberships add column "separateBusiness" integer not null default 0;
alter table memberships add column "deletedExpiredCert" integer not null default 0;

alter table "payTerms" add column "agreedWeek" text;
alter table "payTerms" add column allowances text not null default '[]';
alter table "payTerms" add column withholding text;

create table "storeGraces" (
    "storeId" text not null references stores,
    "from" text not null,
    "graceBeforeMin" integer not null,
    "graceAfterMin" integer not null,
    primary key ("storeId", "from")
);

alter table "shiftTypes" add column "breakStart" text;
alter table shifts add column "breakStart" text;
alter table shifts add column cover integer not null default 0;
alter table shifts add column "copiedFrom" text;
alter table shifts add column batch text;
alter table requests add column "paidLeave" integer not null default 0;
alter table requests add column "cancelledBy" text;

create table "releasedShifts" (
    id text not null primary key,
    "storeId" text not null references stores,
    "membershipId" text not null references memberships,
    "shiftId" text,
    "shiftTypeId" text,
    "requestId" text,
    cause text not null,
    name text not null,
    date text not null,
    start bigint not null,
    "end" bigint not null,
    "breakMin" integer not null
);
create index "releasesByMember" on "releasedShifts" ("membershipId", start);
create index "releasesByStore" on "releasedShifts" ("storeId", start);

alter table "clockRecords" add column "statedBy" text;
alter table "clockRecords" add column "sharedPhone" text;
alter table "clockRecords" add column "sharedWithId" text;
create index "doubtedRecords" on "clockRecords" ("membershipId", time) where "flagReason" is not null or mark is not null;
alter table "workSessions" add column "startStatedBy" text;
alter table "workSessions" add column "endStatedBy" text;

create table phones (
    hash text not null,
    "userId" text not null references users,
    id text not null,
    primary key (hash, "userId")
);
create index "phonesByUser" on phones ("userId");

create table "allowedPhones" (
    "membershipId" text not null references memberships,
    hash text not null,
    primary key ("membershipId", hash)
);

create table "correctionRequests" (
    id text not null primary key,
    "storeId" text not null references stores,
    "membershipId" text not null references memberships,
    "recordId" text references "clockRecords",
    time bigint not null,
    "end" bigint,
    reason text not null,
    state text not null,
    "createdAt" bigint not null
);
create index "waitingCorrections" on "correctionRequests" ("storeId", time) where state = 'pending';

create table displays (
    id text not null primary key,
    "storeId" text not null references stores,
    "codeHash" text unique,
    "tokenHash" text unique,
    "pairedAt" bigint not null,
    "lastSeenAt" bigint not null
);
create index "displaysByStore" on displays ("storeId");

alter table "payStubs" add column "paidSoFar" bigint;
alter table "payStubs" add column settled bigint not null default 0;
alter table "payStubs" add column facts text;

create table "slotAnswers" (
    "membershipId" text not null references memberships,
    start bigint not null,
    answer text not null,
    primary key ("membershipId", start)
);

create table "addedRates" (
    name text not null,
    "from" text not null,
    value double precision not null,
    primary key (name, "from")
);

create table usage (
    holder text not null,
    kind text not null,
    since bigint not null,
    amount bigint not null,
    primary key (holder, kind)
)
`
