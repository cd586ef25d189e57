"""Reads tables/*.txt.

An entry starts with a genus at the margin, and goes on over indented lines. Its rows end at a
semicolon or a line's end, unless the next line starts with a zone:

    Circus CEU; cyaneus pygargus EUR GBR.r IND.w

Zones straight after the genus hold for each species without a row of its own. A suffix gives
the season, and the last mention of a zone wins.
"""

import re
from collections.abc import Iterator
from pathlib import Path

from training.range.zones import ALL_YEAR, GROUPS, SEASONS, ZONES

TABLES = Path(__file__).parent / "tables"

# Each zone's season.
Range = dict[str, str]


def _zones_in(name: str) -> Iterator[str]:
    if name in ZONES:
        yield name
    else:
        for member in GROUPS[name].split():
            yield from _zones_in(member)


def _read_range(genus: str, words: list[str]) -> Range:
    seasons: Range = {}
    for word in words:
        name, _, season = word.partition(".")
        if name not in ZONES | GROUPS or (season and season not in SEASONS):
            raise ValueError(f"{genus}: {word} is not a zone or season.")
        seasons |= dict.fromkeys(_zones_in(name), season or ALL_YEAR)
    return seasons


def read_rows() -> dict[str, Range]:
    """Ranges by genus and by scientific name."""
    text = "".join(path.read_text(encoding="utf-8") for path in sorted(TABLES.glob("*.txt")))
    rows: dict[str, Range] = {}
    for genus, entry in re.findall(r"^([A-Z][a-z]+) (.*(?:\n .*)*)", text, re.MULTILINE):
        for row in re.split(r";|\n +(?=[a-z])", entry):
            names = [f"{genus} {word}" for word in row.split() if word.islower()] or [genus]
            seasons = _read_range(genus, [word for word in row.split() if not word.islower()])
            for name in names:
                if name in rows or not seasons:
                    raise ValueError(f"{name} needs exactly one row, with at least one zone.")
                rows[name] = seasons
    return rows
