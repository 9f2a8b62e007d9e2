-- Rows arrive in time order, so in a large organisation each of a team's rows is on a heap page of
-- its own. These indexes hold the columns that are read across a team's history.

-- A B-tree entry holds at most 2,704 bytes, and a tsvector's binary form is at most a quarter
-- larger than its text. The few larger vectors are read from the heap, through the second index.
create index updates_search_inline on updates (team_id, work_date, user_id desc) include (shared, search_vector)
where octet_length(search_vector::text) <= 2000;
create index updates_search_overflow on updates (team_id, work_date, user_id desc)
where octet_length(search_vector::text) > 2000;

-- For the trend in a team's summary.
drop index day_records_by_team;
create index day_records_by_team on day_records (team_id, date) include (user_id, status, timing);
