create type credit as enum ('full', 'late_only', 'text_only');
create type focus_state as enum ('open', 'done', 'carried');
create type blocker_status as enum ('open', 'resolved');
create type notification_kind as enum (
  'comment', 'reminder', 'nudge', 'device_time_in_doubt', 'leave_entered', 'leave_cancelled',
  'day_corrected', 'address_changed', 'setup_link_issued', 'digest_failed'
);

-- The first reply to each queued write, for its replays.
create table replies (
  user_id uuid not null references users,
  write_id uuid not null,
  action text not null,
  reply json not null,
  created_at timestamptz not null,
  primary key (user_id, write_id)
);
create index replies_by_age on replies using brin (created_at);

create table updates (
  id uuid primary key,
  user_id uuid not null references users,
  team_id uuid references teams,
  work_date date not null,
  finished text not null,
  next text not null,
  blockers text not null,
  -- The record behind each Blockers line, which an earlier update may have raised.
  blocker_ids uuid[] not null,
  via_voice boolean not null,
  shared boolean not null,
  written_at timestamptz not null,
  device_id uuid,
  revision integer not null default 1,
  read_revision integer,
  read_by_lead_at timestamptz,
  other_texts jsonb not null default '[]',
  unique (user_id, work_date)
);
create index updates_by_team on updates (team_id, work_date);

-- One row for each press of Submit, under the id that the device gave its update.
create table submissions (
  id uuid primary key,
  user_id uuid not null,
  work_date date not null,
  posted_at timestamptz not null,
  received_at timestamptz not null,
  credit credit not null,
  arrival bigint not null default nextval('arrivals'),
  foreign key (user_id, work_date) references updates (user_id, work_date)
);
create index submissions_by_day on submissions (user_id, work_date);

create table focus_items (
  id uuid primary key,
  user_id uuid not null references users,
  update_id uuid not null references updates,
  position integer not null,
  text text not null,
  for_date date not null,
  state focus_state not null default 'open',
  -- The work date on which it was done or carried.
  settled_on date,
  carried_from_id uuid,
  times_carried integer not null default 0,
  check ((state = 'open') = (settled_on is null))
);
create index focus_items_by_user on focus_items (user_id, settled_on);
create index focus_items_by_update on focus_items (update_id);

create table blockers (
  id uuid primary key,
  user_id uuid not null references users,
  update_id uuid not null references updates,
  text text not null,
  status blocker_status not null default 'open',
  raised_at timestamptz not null,
  resolved_at timestamptz,
  arrival bigint not null default nextval('arrivals'),
  check ((status = 'open') = (resolved_at is null))
);
create index blockers_by_user on blockers (user_id, resolved_at);

create table comments (
  id uuid primary key,
  update_id uuid not null references updates,
  author_id uuid not null references users,
  body text not null,
  created_at timestamptz not null,
  arrival bigint not null default nextval('arrivals')
);
create index comments_by_update on comments (update_id, arrival);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind notification_kind not null,
  actor_id uuid references users,
  subject_id uuid references users,
  date date,
  excerpt text,
  read boolean not null default false,
  created_at timestamptz not null,
  arrival bigint not null default nextval('arrivals')
);
create index notifications_by_user on notifications (user_id, arrival);
create index notifications_unread on notifications (user_id) where not read;
