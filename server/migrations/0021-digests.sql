create type digest_channel as enum ('email', 'chat');
create type digest_status as enum ('queued', 'retrying', 'sent', 'failed');

create table digest_settings (
  team_id uuid primary key references teams on delete cascade,
  -- In the time zone of the team's lead.
  send_time text not null,
  email_enabled boolean not null,
  chat_enabled boolean not null,
  webhook_host text,
  encrypted_webhook_url text,
  -- When the digest was last enabled or its time changed. Earlier send times are skipped.
  scheduled_at timestamptz not null,
  -- The latest date that a sweep has claimed, whether or not it was a working day.
  claimed_date date,
  check ((webhook_host is null) = (encrypted_webhook_url is null)),
  check (not chat_enabled or encrypted_webhook_url is not null)
);

create table digest_deliveries (
  id uuid primary key default gen_random_uuid(),
  team_id uuid not null references teams on delete cascade,
  channel digest_channel not null,
  date date not null,
  status digest_status not null default 'queued',
  -- A retry resumes with the first of these, so it repeats no acknowledged message.
  unsent_messages text[] not null,
  error text,
  unique (team_id, date, channel)
);
