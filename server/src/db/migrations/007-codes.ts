export const codesMigration = `
  create table imported_code_sets (
    sequence_number bigint generated always as identity primary key,
    type text not null,
    brand text not null,
    normalized_brand text not null,
    code_set_id text not null,
    unique (type, normalized_brand, code_set_id)
  );

  create table captures (
    id text primary key,
    hub_id text not null references hubs on delete cascade,
    type text not null,
    brand text not null,
    ir_code text,
    expires_at timestamptz not null
  );
  create index captures_hub_id on captures (hub_id, expires_at);

  create table trial_counters (
    hub_id text primary key references hubs on delete cascade,
    press_count integer not null
  );
`;
