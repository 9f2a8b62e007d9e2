create type task_status as enum ('todo', 'in_progress', 'review', 'done');
create type task_priority as enum ('low', 'medium', 'high');

create table tasks (
  id uuid primary key,
  user_id uuid not null references users,
  title text not null,
  status task_status not null,
  due date,
  priority task_priority not null,
  version integer not null,
  -- When, by which device and at which version each field was last set.
  field_stamps jsonb not null,
  created_at timestamptz not null,
  completed_at timestamptz,
  -- The row stays, without its title, so that offline devices receive the deletion.
  deleted boolean not null,
  change_number bigint not null,
  check ((status = 'done') = (completed_at is not null))
);
create unique index tasks_by_change on tasks (user_id, change_number);
create index tasks_open on tasks (user_id, due) where status <> 'done' and not deleted;
