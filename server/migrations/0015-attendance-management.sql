create table accepted_device_times (
  user_id uuid not null references users,
  date date not null,
  accepted_by uuid not null references users,
  accepted_at timestamptz not null,
  primary key (user_id, date)
);

-- Finds the latest date that has closed for every user, which is the latest that can be locked.
create index standings_by_closed_through on standings (closed_through) where next_close_at is not null;

create index leave_by_end on leave (to_date, id) where cancelled_at is null;

-- Timesheets page through leavers as well as active users.
create index users_in_timesheet_order on users (org_id, name, id);

create index submissions_text_only on submissions (work_date) where credit = 'text_only';
