-- Set for a notification that is about a team and not about a user.
alter table notifications add column team_id uuid references teams on delete set null;
create index notifications_by_team on notifications (team_id) where team_id is not null;
