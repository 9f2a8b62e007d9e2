-- The primary key limits a user to one nudge per work date.
create table nudges (
  user_id uuid not null references users,
  work_date date not null,
  primary key (user_id, work_date)
);
