create extension if not exists pg_trgm;

-- Lower case without Latin accents, for sorting and substring search.
create function fold_text(value text) returns text
language sql immutable parallel safe
return lower(regexp_replace(normalize(value, nfd), '[\u0300-\u036f]', '', 'g'));

-- Set when an admin first saves the settings. It completes a step of the first-run checklist.
alter table organisations add column settings_saved boolean not null default false;

alter table users
  -- Caches whether `shifts` has a row for the user, so that those without one have an index.
  add column has_shift boolean not null default true,
  add column sort_key text collate "C" not null generated always as (fold_text(name)) stored,
  add column search_text text not null generated always as (
    fold_text(
      name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(employee_id, '')
    )
  ) stored;
create index users_by_name on users (org_id, active, sort_key, id);
create index users_by_search_text on users using gin (search_text gin_trgm_ops);
create index users_without_shift on users (org_id) where not has_shift;
create index users_active_by_team on users (team_id, org_id) where active;
create index users_by_location on users (location_id) where active;
create index users_by_role on users (org_id, role) where active;
create unique index users_employee_id on users (org_id, employee_id) where employee_id is not null;

alter table audit_events
  add column search_text text not null generated always as (fold_text(summary)) stored;
create index audit_events_by_search_text on audit_events using gin (search_text gin_trgm_ops);
create index audit_events_by_actor on audit_events (actor_id, id);
