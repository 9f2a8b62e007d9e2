create table credentials (
  user_id uuid primary key references users,
  password_hash text,
  failures integer not null default 0,
  locked_until timestamptz
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  user_agent text not null,
  created_at timestamptz not null,
  last_seen_at timestamptz not null,
  -- Kept rather than deleted, so that the device learns why and clears itself.
  ended_by_deactivation boolean not null default false
);
create index sessions_by_user on sessions (user_id);
