"""Regenerates server/data/holidays/ from the `holidays` package. See docs/calendar.md."""

import json
from collections import defaultdict
from importlib.metadata import distribution
from pathlib import Path

import holidays

YEARS = range(2026, 2033)
OUTPUT_DIRECTORY = Path(__file__).resolve().parent.parent / "data" / "holidays"
COUNTRY_OPTIONS = {"SE": {"include_sundays": False}}


def list_holidays(country, region=None):
    """Returns a set of (ISO date, local name, English name). region=None is the national list."""
    calendar_class = getattr(holidays, country)
    options = {"subdiv": region, "years": YEARS, **COUNTRY_OPTIONS.get(country, {})}
    english = calendar_class(language="en_US", **options)
    local = calendar_class(language=english.default_language, **options)
    if (english.default_language or "").startswith("en"):
        english = local  # Keeps the country's own spelling, such as "Labour Day".
    return {(date.isoformat(), local[date], english[date]) for date in english if date.year in YEARS}


def build_records(country, regions):
    national_holidays = list_holidays(country)
    regions_by_holiday = defaultdict(list, {holiday: [] for holiday in national_holidays})
    for region in regions:
        for holiday in list_holidays(country, region):
            regions_by_holiday[holiday].append(region)

    for holiday, observing_regions in sorted(regions_by_holiday.items()):
        date, local_name, name = holiday
        record = {"date": date, "localName": local_name, "name": name, "countryCode": country}
        record["global"] = holiday in national_holidays
        if not record["global"]:
            record["regions"] = observing_regions
        elif excluded_regions := [region for region in regions if region not in observing_regions]:
            record["excludedRegions"] = excluded_regions
        yield record


def get_region_names(country):
    """Maps region code to name. Omits school zones, which have no alias and no public holidays."""
    calendar = holidays.country_holidays(country)
    names = {code: alias for alias, code in reversed(calendar.subdivisions_aliases.items())}
    return {
        code: names.get(code, code) if len(code) <= 3 else code  # A longer code is a place name.
        for code in calendar.subdivisions
        if code in names or list_holidays(country, code) != list_holidays(country)
    }


def write_json(file_name, value):
    text = json.dumps(value, ensure_ascii=False, separators=(",", ":"))
    (OUTPUT_DIRECTORY / file_name).write_text(text + "\n", encoding="utf-8")


def write_licence():
    package = distribution("holidays")
    heading = f"Generated from the Python package holidays {package.version}, under this licence:"
    licence, contributors = (package.read_text(f"licenses/{name}") for name in ("LICENSE", "CONTRIBUTORS"))
    (OUTPUT_DIRECTORY / "LICENSE").write_text(f"{heading}\n\n{licence}", encoding="utf-8")
    (OUTPUT_DIRECTORY / "CONTRIBUTORS").write_text(contributors, encoding="utf-8")


def main():
    OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
    countries = sorted(holidays.list_supported_countries(include_aliases=False))
    regions_by_country = {country: get_region_names(country) for country in countries}
    for country, regions in regions_by_country.items():
        write_json(f"{country}.json", list(build_records(country, regions)))
    write_json("regions.json", regions_by_country)
    write_licence()


if __name__ == "__main__":
    main()
