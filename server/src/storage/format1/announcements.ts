export const announcements = `
create table announcements (
    id text not null primary key,
    "storeId" text not null references stores,
    title text not null,
    body text not null,
    "createdAt" bigint not null
);
create index "announcementsByStore" on announcements ("storeId", id)
`
