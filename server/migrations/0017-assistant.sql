-- One row holds a question and its answer.
create table assistant_messages (
  user_id uuid not null references users,
  id uuid not null,
  text text not null,
  intent text not null,
  answer text not null,
  link jsonb,
  created_at timestamptz not null,
  arrival bigint not null default nextval('arrivals'),
  primary key (user_id, id)
);
create index assistant_messages_by_user on assistant_messages (user_id, arrival);
