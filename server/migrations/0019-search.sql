-- The server computes the terms, so that matching does not depend on the database's locale.
-- There is no GIN index: a search scans only the caller's own and teams' rows through the
-- existing B-tree indexes, and a post has no inverted index to maintain.
alter table updates add column search_vector tsvector not null default '';
-- No plan depends on term frequencies, and collecting them slows ANALYZE.
alter table updates alter column search_vector set statistics 0;

-- Lists a team's authors with an index-only scan.
create index updates_by_team_author on updates (team_id, user_id, shared);
