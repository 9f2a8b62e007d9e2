create type day_kind as enum ('outside_employment', 'working_saturday', 'holiday', 'shift', 'off');
create type day_status as enum ('present', 'absent', 'off', 'holiday', 'leave', 'pending');
create type timing as enum ('on_time', 'late');
create type streak_effect as enum ('extend', 'reset', 'skip');
create type xp_source as enum ('update', 'game');
create type leave_kind as enum ('annual', 'sick', 'unpaid', 'other');
create type leave_part as enum ('full', 'morning', 'afternoon');

create table day_records (
  user_id uuid not null references users,
  date date not null,
  -- The snapshot, written once.
  team_id uuid references teams,
  location_id uuid references locations,
  kind day_kind not null,
  holiday_name text,
  zone text not null,
  shift_start text,
  shift_end text,
  deadline timestamptz,
  deadline_after_morning_off timestamptz,
  closed_at timestamptz,
  -- The outcome, rewritten each time that the day is settled.
  status day_status not null,
  hours numeric(4, 2) not null,
  timing timing,
  xp smallint not null,
  streak_effect streak_effect not null,
  posted_at timestamptz,
  received_at timestamptz,
  device_time_in_doubt boolean not null,
  primary key (user_id, date)
);
create index day_records_by_team on day_records (team_id, date) include (user_id);
create index day_records_in_doubt on day_records (team_id) where device_time_in_doubt;

create table xp_events (
  user_id uuid not null references users,
  date date not null,
  source xp_source not null,
  points smallint not null,
  primary key (user_id, date, source) include (points)
);

-- Each person's cached streak and lifetime XP, and how far the closing sweep has come.
-- Locking this row is what "locks the person".
create table standings (
  user_id uuid primary key references users,
  streak integer not null default 0,
  best_streak integer not null default 0,
  streak_last_date date,
  xp integer not null default 0,
  closed_through date not null,
  -- Null once a leaver's last day has closed.
  next_close_at timestamptz
) with (fillfactor = 70);
create index standings_by_next_close on standings (next_close_at);

create table leave (
  id uuid primary key,
  user_id uuid not null references users,
  from_date date not null,
  to_date date not null check (to_date >= from_date),
  kind leave_kind not null,
  part leave_part not null check (part = 'full' or to_date = from_date),
  entered_by uuid not null references users,
  entered_at timestamptz not null,
  cancelled_at timestamptz,
  arrival bigint not null default nextval('arrivals')
);
create index leave_by_user on leave (user_id, to_date);

-- The latest correction of a day is the one in force.
create table corrections (
  id uuid primary key,
  user_id uuid not null references users,
  date date not null,
  status day_status not null check (status <> 'pending'),
  hours numeric(4, 2) not null check (hours between 0 and 24),
  reason text not null,
  corrected_by uuid not null references users,
  corrected_at timestamptz not null,
  arrival bigint not null default nextval('arrivals')
);
create index corrections_by_day on corrections (user_id, date);
