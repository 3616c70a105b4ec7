export const missionsMigration = `
  create table supplier_events (
    id text primary key,
    modified_at timestamptz,
    content_hash text,
    is_cancelled boolean not null,
    received_at timestamptz
  );

  create table missions (
    id text primary key,
    supplier_event_id text not null references supplier_events on delete cascade,
    start_at timestamptz not null,
    end_at timestamptz not null,
    offset_c integer not null,
    is_cancelled boolean not null default false,
    is_published boolean not null default false,
    phase text not null default 'announced'
      check (phase in ('announced', 'imminent', 'active', 'ended')),
    user_cursor text
  );
  create index on missions (supplier_event_id);
  create index on missions (end_at);

  create table mission_exclusions (
    appliance_id text primary key references appliances on delete cascade
  );

  create view mission_candidates as
    select id as appliance_id, owner_id, name, sequence_number,
      exclusions.appliance_id is null as is_included,
      (settings->>'power')::boolean and settings->>'setTempC' is not null as is_adjustable
    from appliances
    join appliance_states states on states.appliance_id = appliances.id
    left join mission_exclusions exclusions on exclusions.appliance_id = appliances.id
    where type = 'ac' and settings->>'mode' is not null;

  create table mission_participations (
    user_id text not null references users on delete cascade,
    mission_id text not null references missions on delete cascade,
    opted_out boolean not null default false,
    is_enrolled boolean not null default false,
    outcome text,
    primary key (user_id, mission_id)
  );
  create index on mission_participations (mission_id, user_id);

  create table mission_units (
    appliance_id text not null references appliances on delete cascade,
    mission_id text not null,
    user_id text not null,
    status text not null,
    command_sequence_number bigint,
    stored_temp_c integer,
    adjusted_temp_c integer,
    primary key (appliance_id, mission_id),
    foreign key (user_id, mission_id) references mission_participations on delete cascade
  );
  create index on mission_units (user_id, mission_id);

  create table mission_adjustments (
    appliance_id text primary key references appliances on delete cascade,
    due_at timestamptz,
    command_id text,
    unconfirmed_sequence_number bigint,
    restore_deadline timestamptz
  );
  create index on mission_adjustments (due_at) where due_at is not null;
  create index on mission_adjustments (command_id) where command_id is not null;

  create index commands_overrides on commands (created_at) where ended_mission;
  create index users_opted_in on users (id) where mission_opt_in;
`;
