create type message_channel as enum ('email', 'sms');
create type sign_in_token_purpose as enum ('challenge', 'setup_link');

create table one_time_codes (
  id uuid primary key,
  user_id uuid not null references users,
  channel message_channel not null,
  -- Null after use, replacement or revocation. The row still counts towards the send limit.
  code_hash text,
  created_at timestamptz not null,
  arrival bigint not null default nextval('arrivals')
);
create index one_time_codes_by_user on one_time_codes (user_id);

create table sign_in_tokens (
  token_hash text primary key,
  user_id uuid not null references users,
  purpose sign_in_token_purpose not null,
  expires_at timestamptz not null
);
create index sign_in_tokens_by_user on sign_in_tokens (user_id);

create table two_step_secrets (
  user_id uuid primary key references users,
  encrypted_secret text not null,
  -- False until the user has confirmed a code.
  enabled boolean not null default false,
  last_used_step bigint,
  recovery_code_hashes text[] not null default '{}'
);

-- One row for each NO_ACCOUNT response.
create table unknown_account_responses (
  ip_hash text not null,
  created_at timestamptz not null
);
create index unknown_account_responses_by_ip on unknown_account_responses (ip_hash, created_at);

-- The last re-authentication. Null if there has been none since created_at.
alter table sessions add column reauthenticated_at timestamptz;
create index sessions_by_creation on sessions (created_at);
