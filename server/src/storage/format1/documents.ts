export const documents = `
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
