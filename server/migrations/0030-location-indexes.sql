-- Deleting a location checks these foreign keys. Without an index, each check scans its table.
create index day_records_by_location on day_records (location_id) where location_id is not null;

drop index users_by_location;
create index users_by_location on users (location_id, active, org_id);
