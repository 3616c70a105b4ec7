export const noticesMigration = `
  create table notices (
    id text primary key,
    sequence_number bigint generated always as identity,
    user_id text not null references users on delete cascade,
    sender_id text references users on delete cascade,
    deduplication_key text not null,
    topic text not null,
    title text not null,
    body text not null,
    link text not null,
    read boolean not null default false,
    created_at timestamptz not null,
    stale_at timestamptz not null,
    unique (user_id, deduplication_key)
  );
  create index on notices (sender_id) where sender_id is not null;
  create index on notices (created_at);

  create table push_tokens (
    session_id text primary key references sessions on delete cascade,
    platform text not null,
    token text not null unique
  );
`;
