export const sales = `
create table "salesEntries" (
    "storeId" text not null references stores,
    date text not null,
    gross bigint not null,
    refunds bigint not null,
    card bigint not null,
    cash bigint not null,
    primary key ("storeId", date)
)
`
