export const accounts = `
create table users (
    id text not null primary key,
    identity text not null unique,
    provider text not null,
    "displayName" text not null,
    phone text,
    "pushToken" text,
    "createdAt" bigint not null
);

create table "idempotencyKeys" (
    "userId" text not null references users,
    route text not null,
    key text not null,
    "inputHash" text not null,
    reply text not null,
    "createdAt" bigint not null,
    primary key (key, "userId", route)
);
create index "idempotencyKeysByAge" on "idempotencyKeys" ("createdAt");

create table notices (
    id text not null primary key,
    key text not null unique,
    "userId" text not null references users,
    "storeId" text not null,
    kind text not null,
    params text not null,
    opens text not null,
    subject text,
    "createdAt" bigint not null,
    read integer not null
);
create index "noticesByUser" on notices ("userId", id);
create index "unreadNotices" on notices ("userId", id) where read = 0
`
