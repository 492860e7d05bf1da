export const signIn = `
create table "signIns" (
    "tokenHash" text not null primary key,
    "userId" text not null references users,
    "lastUsedAt" bigint not null
);
create index "signInsByUser" on "signIns" ("userId");
create index "signInsByAge" on "signIns" ("lastUsedAt");

create table "browserFlows" (
    state text not null primary key,
    provider text not null,
    "returnTo" text not null,
    "secretHash" text not null unique,
    "ticketHash" text,
    code text,
    "createdAt" bigint not null
);
create index "browserFlowsByAge" on "browserFlows" ("createdAt");

create table "exchangedTokens" (
    "tokenHash" text not null primary key,
    "refreshToken" text not null,
    "createdAt" bigint not null
);
create index "exchangedTokensByAge" on "exchangedTokens" ("createdAt");

create table "providerLinks" (
    identity text not null primary key,
    provider text not null,
    "unlinkWith" text not null,
    "deletedAt" bigint,
    "nextTryAt" bigint
);
create index "linksToEnd" on "providerLinks" ("nextTryAt") where "nextTryAt" is not null;

create table "appUpdates" (
    id text not null primary key,
    platform text not null,
    "runtimeVersion" text not null,
    manifest text not null,
    "manifestSignature" text not null,
    "directiveSignature" text not null,
    "createdAt" bigint not null
);
create index "updatesByRuntime" on "appUpdates" (platform, "runtimeVersion", id);

create table "updateAssets" (
    hash text not null,
    "updateId" text not null references "appUpdates",
    "contentType" text not null,
    gzipped bytea not null,
    primary key (hash, "updateId")
);
create index "assetsByUpdate" on "updateAssets" ("updateId")
`
