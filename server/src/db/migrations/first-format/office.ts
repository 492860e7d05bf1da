export const office = `
create table "salesEntries" (
    "storeId" text not null references stores,
    date text not null,
    gross bigint not null,
    refunds bigint not null,
    card bigint not null,
    cash bigint not null,
    primary key ("storeId", date)
);

create table announcements (
    id text not null primary key,
    "storeId" text not null references stores,
    title text not null,
    body text not null,
    "createdAt" bigint not null
);
create index "announcementsByStore" on announcements ("storeId", id);

create table documents (
    id text not null primary key,
    "membershipId" text not null references memberships,
    type text not null,
    "fileName" text not null,
    "contentType" text not null,
    size integer not null,
    "expiresOn" text,
    "uploadedAt" bigint not null,
    "filedByOwner" integer not null
);
create index "documentsByMember" on documents ("membershipId");

create table "documentFiles" (
    "documentId" text not null primary key references documents on delete cascade,
    bytes bytea not null
)
`
