export const staff = `
create table stores (
    id text not null primary key,
    "ownerId" text not null references users,
    name text not null,
    "bizRegNo" text not null,
    industry text not null,
    address text not null,
    lat double precision not null,
    lng double precision not null,
    "radiusM" integer not null,
    "weekStartDay" integer not null,
    payday integer not null,
    "qrEnabled" integer not null,
    "qrSecret" text not null,
    "inviteCode" text not null unique,
    "createdAt" bigint not null
);
create index "storesByOwner" on stores ("ownerId");

create table "storeSizes" (
    "storeId" text not null references stores,
    "from" text not null,
    "fivePlusStaff" integer not null,
    primary key ("storeId", "from")
);

create table memberships (
    id text not null primary key,
    "storeId" text not null references stores,
    "userId" text not null references users,
    name text not null,
    "staffNumber" integer,
    "joinedAt" text,
    "leftAt" text,
    "fixedWeekdays" text not null,
    "createdAt" bigint not null
);
create index "membershipsByStore" on memberships ("storeId");
create index "membershipsByUser" on memberships ("userId", "storeId");
create unique index "oneOpenMembership" on memberships ("storeId", "userId") where "leftAt" is null;

create table "payTerms" (
    "membershipId" text not null references memberships,
    "from" text not null,
    "payType" text not null,
    "hourlyWage" bigint not null,
    "monthlySalary" bigint,
    "deductionType" text not null,
    primary key ("membershipId", "from")
)
`
