export const sharingMigration = `
  create table shares (
    id text primary key,
    owner_id text not null references users on delete cascade,
    member_email text not null,
    member_id text references users on delete cascade,
    status text not null check (status in ('pending', 'accepted', 'declined', 'revoked')),
    created_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on shares (owner_id);
  create index on shares (member_email);
  create index on shares (member_id);

  create table share_appliances (
    share_id text not null references shares on delete cascade,
    appliance_id text not null references appliances on delete cascade,
    primary key (share_id, appliance_id)
  );
  create index on share_appliances (appliance_id);

  create table appliance_members (
    appliance_id text not null references appliances on delete cascade,
    user_id text not null references users on delete cascade,
    primary key (appliance_id, user_id)
  );
  create index on appliance_members (user_id);
`;
