// A record is found through its session. An index of all records by member, which a
// foreign key to memberships would need too, would cost every press another page on disk.
export const attendance = `
create table "clockRecords" (
    id text not null primary key,
    "storeId" text not null references stores,
    "membershipId" text not null,
    "sessionId" text,
    "shiftId" text,
    kind text not null,
    "serverTime" bigint not null,
    time bigint not null,
    lat double precision,
    lng double precision,
    "accuracyM" double precision,
    "distanceM" double precision,
    method text not null,
    platform text,
    status text not null,
    "flagReason" text,
    "rejectReason" text,
    mark text,
    "editedBy" text,
    "editReason" text,
    "awaitsReview" integer not null
);
create index "loneRecords" on "clockRecords" ("membershipId", time) where "sessionId" is null;
create index "recordsToReview" on "clockRecords" ("storeId", time) where "awaitsReview" = 1;
create index "recordsWithCoordinates" on "clockRecords" ("serverTime") where lat is not null;

create table "workSessions" (
    id text not null primary key,
    "storeId" text not null references stores,
    "membershipId" text not null references memberships,
    "userId" text not null references users,
    "inRecordId" text not null references "clockRecords",
    "outRecordId" text references "clockRecords",
    start bigint not null,
    "end" bigint,
    state text not null
);
create index "sessionsByMember" on "workSessions" ("membershipId", start);
create unique index "oneOpenSession" on "workSessions" ("userId") where state = 'open';

create table "recordChanges" (
    "recordId" text not null references "clockRecords",
    id text not null,
    action text not null,
    "byUserId" text not null references users,
    at bigint not null,
    "fromTime" bigint,
    "toTime" bigint not null,
    "fromStatus" text,
    "toStatus" text not null,
    reason text,
    primary key ("recordId", id)
);

create table "timerProgress" (
    name text not null primary key,
    "doneUntil" bigint not null
)
`
