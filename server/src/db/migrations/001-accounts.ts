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
    name text not null,
    rooms text[] not null default '{}'
  );
`;
