export const devicesMigration = `
  create table hubs (
    id text primary key,
    sequence_number bigint generated always as identity,
    home_id text not null references homes on delete cascade,
    serial text not null,
    fingerprint text not null,
    name text not null,
    room text not null default '',
    firmware text not null default '',
    status text not null default 'pairing' check (status in ('pairing', 'online', 'offline')),
    epoch integer not null default 0,
    replica_id text,
    last_seen_at timestamptz,
    last_dequeued_at timestamptz,
    created_at timestamptz not null
  ) with (fillfactor = 70);
  create index hubs_home_id on hubs (home_id);

  create table appliances (
    id text primary key,
    sequence_number bigint generated always as identity,
    hub_id text not null references hubs on delete cascade,
    owner_id text not null references users on delete cascade,
    name text not null,
    room text not null,
    type text not null,
    brand text not null,
    code_set_id text,
    learned_keys jsonb not null default '[]',
    level_count integer
  );
  create index appliances_hub_id on appliances (hub_id);
  create index appliances_owner_id on appliances (owner_id);

  create table appliance_states (
    appliance_id text primary key references appliances on delete cascade,
    settings jsonb not null,
    version integer not null default 1,
    source text not null default 'user',
    press_count integer not null default 0,
    updated_at timestamptz not null
  ) with (fillfactor = 70);

  create table commands (
    id text primary key,
    sequence_number bigint generated always as identity,
    appliance_id text not null references appliances on delete cascade,
    user_id text not null references users on delete cascade,
    -- No foreign key: an appliance keeps its history when it moves off a hub that is then removed.
    hub_id text not null,
    client_id text,
    target_index integer,
    action text not null,
    params jsonb not null,
    origin text not null,
    origin_name text,
    status text not null,
    error text,
    note text,
    base_version integer,
    result_state jsonb,
    ended_mission boolean not null default false,
    created_at timestamptz not null,
    sent_at timestamptz
  );
  create unique index commands_client_id on commands (user_id, client_id, target_index);
  create index commands_history on commands (appliance_id, sequence_number);
  create index commands_pending on commands (hub_id, status, sequence_number)
    where status in ('queued', 'sent');
`;
