-- An organisation has few enough teams that a search scans them, so the column has no index.
alter table teams add column search_text text not null generated always as (fold_text(name)) stored;
