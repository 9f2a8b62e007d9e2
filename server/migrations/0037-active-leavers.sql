-- Serves the Admin flag for people who can still sign in after their last day.
create index users_active_with_last_day on users (org_id) where active and last_day is not null;
