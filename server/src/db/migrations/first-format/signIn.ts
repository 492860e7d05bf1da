export const signIn = `
create table "signIns" (
    "tokenHash" text not null primary key,
    "userId" text not null references users,
    "lastUsedAt" bigint not null
);
create index "signInsByUser" on "signIns" ("userId")
`
