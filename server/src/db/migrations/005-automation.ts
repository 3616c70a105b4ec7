export const automationMigration = `
  create table scenes (
    id bigint generated always as identity primary key,
    owner_id text not null references users on delete cascade,
    client_id text not null,
    name text not null,
    icon text not null,
    unique (owner_id, client_id)
  );

  create table scene_actions (
    scene_id bigint not null references scenes on delete cascade,
    action_index integer not null,
    appliance_id text not null references appliances on delete cascade,
    user_action jsonb not null,
    delay_sec integer not null,
    primary key (scene_id, action_index)
  );
  create index on scene_actions (appliance_id);

  create table schedules (
    id bigint generated always as identity primary key,
    owner_id text not null references users on delete cascade,
    client_id text not null,
    name text not null,
    time_local text not null,
    days integer[] not null,
    time_zone text not null,
    target_type text not null check (target_type in ('scene', 'action')),
    scene_id bigint references scenes on delete set null,
    appliance_id text references appliances on delete set null,
    user_action jsonb,
    is_timer boolean not null default false,
    due_at timestamptz,
    skip_next boolean not null default false,
    disabled_reason text,
    last_run_at timestamptz,
    last_result text,
    unique (owner_id, client_id)
  );
  create index on schedules (due_at, id) where due_at is not null;
  create index on schedules (scene_id) where scene_id is not null;
  create index on schedules (appliance_id) where appliance_id is not null;

  create view schedule_actions as
    select id as schedule_id, 0 as action_index, appliance_id, user_action, 0 as delay_sec
    from schedules where appliance_id is not null
    union all
    select schedules.id, action_index, actions.appliance_id, actions.user_action, delay_sec
    from schedules join scene_actions actions using (scene_id);

  create table runs (
    id bigint generated always as identity primary key,
    owner_id text not null references users on delete cascade,
    client_id text,
    scene_id bigint references scenes on delete cascade,
    schedule_id bigint references schedules on delete set null,
    origin text not null check (origin in ('scene', 'schedule')),
    name text not null,
    started_at timestamptz not null
  );
  create index on runs (owner_id);
  create index on runs (scene_id, id) where scene_id is not null;
  create index on runs (schedule_id) where schedule_id is not null;

  create table run_steps (
    id bigint generated always as identity primary key,
    run_id bigint not null references runs on delete cascade,
    appliance_id text not null references appliances on delete cascade,
    user_action jsonb not null,
    delay_sec integer not null,
    planned_at timestamptz,
    status text not null default 'waiting'
      check (status in ('waiting', 'running', 'ok', 'failed', 'skipped')),
    due_at timestamptz,
    command_id text,
    error text
  );
  create index on run_steps (run_id);
  create index on run_steps (appliance_id);
  create index on run_steps (planned_at nulls first, id, due_at) where due_at is not null;
  create index on run_steps (command_id) where command_id is not null;
`;
