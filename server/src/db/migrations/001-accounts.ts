export const accountsMigration = `
  create table users (
    id text primary key,
    email text not null unique,
    display_name text not null,
    time_zone text not null,
    mission_opt_in boolean not null default false,
    muted_notice_topics text[] not null default '{}',
    created_at timestamptz not null
  );

  create table homes (
    id text primary key,
    owner_id text not null unique references users on delete cascade,
    name text not null
  );

  create table sessions (
    id text primary key,
    user_id text not null references users on delete cascade,
    token_hash text not null unique,
    device_name text not null,
    created_at timestamptz not null,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    id text primary key,
    email text not null unique,
    code_hash text,
    failed_attempt_count integer not null,
    expires_at timestamptz not null
  );

  create table passkeys (
    id text primary key,
    user_id text not null references users on delete cascade,
    credential_id text not null unique,
    public_key bytea not null,
    signature_count bigint not null,
    name text not null,
    created_at timestamptz not null,
    last_used_at timestamptz
  );
  create index on passkeys (user_id);

  create table passkey_challenges (
    id text primary key,
    user_id text references users on delete cascade,
    challenge text not null,
    expires_at timestamptz not null
  );
  create index on passkey_challenges (user_id);

  create table rate_limits (
    subject text not null,
    name text not null,
    network text not null,
    hit_count integer not null,
    resets_at timestamptz not null,
    primary key (subject, name, network)
  );
`;
