-- A queued update that was submitted before this instant stays private.
alter table teams add column sharing_changed_at timestamptz;
