create table notes (
  id uuid primary key,
  user_id uuid not null references users,
  -- Null once deleted. The row stays, so that offline devices receive the deletion.
  body text,
  version integer not null,
  edited_at timestamptz not null,
  branch_id uuid,
  -- Set on a conflicted copy.
  original_id uuid references notes,
  change_number bigint not null
);
create unique index notes_by_change on notes (user_id, change_number);
create index notes_by_original on notes (original_id) where original_id is not null;
