"""The words that the range tables use for places and seasons."""

# South, west, north, east in degrees, as in src/taxa/regions.ts. Where regions overlap the
# smallest wins, so a broad one may run under its neighbours. The open sea is in none.
Region = tuple[float, float, float, float]

ZONES: dict[str, tuple[str, list[Region]]] = {
    "ARC": ("Alaska to Greenland", [(60, -170, 84, -10), (51, -180, 72, -140), (51, 172, 55, 180)]),
    "NW": ("Western Canada, north-western US", [(42, -140, 60, -102)]),
    "SW": ("South-western US", [(31.3, -126, 42, -102), (29, -106, 31.3, -102)]),
    "NE": ("Eastern Canada, north-eastern US", [(37, -102, 60, -50)]),
    "SE": ("South-eastern US", [(26, -99.5, 37, -64), (29, -102, 37, -99), (24.3, -83, 26, -80)]),
    "MEX": ("Mexico", [(14.5, -119, 32, -86.5)]),
    "CAM": ("Central America", [(5, -92, 17.8, -82.5), (7, -83, 10, -77.2)]),
    "CAR": ("Caribbean", [(17, -85.2, 24, -60), (20, -79.3, 27.5, -70), (11.9, -62.5, 17, -59)]),
    "GAL": ("Galápagos", [(-2, -92.5, 2, -88.5)]),
    "COL": ("Ecuador, Colombia, Venezuela", [(-5, -81.5, 12.7, -69.9), (1.5, -70, 12.7, -60.3)]),
    "PER": (
        "Peru, Bolivia",
        [(-18.4, -81.5, -4.9, -69), (-4.9, -76, -2.3, -70), (-22.5, -69.6, -10, -59.5)],
    ),
    "GUI": ("Guianas, Amazonian Brazil", [(-12, -74, 8.5, -45)]),
    "BRA": ("Eastern and central Brazil", [(-33.8, -53.7, -2, -32), (-23, -60, -12, -53.7)]),
    "ARG": ("Southern Cone, Falklands", [(-56.5, -81, -18.4, -53)]),
    "GBR": ("Britain, Ireland", [(49.8, -11, 61, 1.8)]),
    "SCA": ("Northern Europe", [(55, 4, 81, 60), (55.3, 12.8, 57, 19.5), (61, -25, 67.5, -6)]),
    "CEU": ("Western and central Europe", [(44.5, -5.2, 55, 15), (55, 7.8, 57.8, 11)]),
    "EEU": ("Eastern Europe", [(44, 15, 57, 50)]),
    "MED": (
        "Southern Europe, Azores",
        [
            (36, -10, 44.5, 26.5),
            (44.5, 7.5, 45.8, 14),
            (34.7, 14, 36, 26.5),
            (41.8, 26.5, 44, 29),
            (36.5, -31.5, 40, -24.5),
        ],
    ),
    "NAF": ("North Africa, Canaries, Madeira", [(19, -18.5, 36, 34), (30, -1, 37.4, 11.5)]),
    "MID": ("Middle East, Caucasus", [(34, 26.5, 44, 50), (12, 34, 40, 61)]),
    "WAF": ("West and central Africa", [(-9, -25.5, 19, 29)]),
    "EAF": ("East Africa", [(-11.5, 29, 12, 51.5), (12, 29, 19, 41.5)]),
    "SAF": ("Southern Africa", [(-35.5, 11, -9, 41)]),
    "MAD": ("Madagascar and its neighbours", [(-26, 43, -3.5, 64)]),
    "SIB": ("Siberia, Russian Far East", [(50, 50, 82, 180), (42.3, 130.5, 50, 157)]),
    "CAS": (
        "Central Asia, Mongolia, Tibet",
        [
            (35, 50, 52, 90),
            (29.5, 61, 35, 70),
            (42, 90, 50, 119),
            (31.5, 80, 42, 102),
            (28.5, 85, 31.5, 98),
        ],
    ),
    "CHN": ("China, Taiwan", [(21.5, 97.4, 50, 126), (18, 108, 21.5, 112), (42, 126, 50, 131)]),
    "JPN": ("Japan, Korea", [(30, 126, 42.3, 146), (41, 139.3, 45.6, 146), (24, 122.8, 30, 143)]),
    "IND": (
        "Indian subcontinent",
        [(-1, 66, 35, 92.2), (22.5, 92.2, 29.5, 97.4), (24, 61, 29.5, 66), (6.5, 92, 14, 94.3)],
    ),
    "ICH": ("Myanmar to Vietnam", [(9, 92.2, 22.5, 109.6), (22.5, 94.7, 26, 98)]),
    "SUN": ("Malay Peninsula, Greater Sundas", [(-11, 95, 9, 116), (-4.5, 116, 7.4, 119.2)]),
    "PHL": ("Philippines", [(4.6, 119.3, 21, 127), (7.5, 116.8, 12.5, 119.3)]),
    "WAL": ("Wallacea", [(-11, 116, 4.6, 130.5), (-8.5, 130.5, -5, 133.5)]),
    "PAP": ("New Guinea to the Solomons", [(-10.3, 130.5, 0.8, 156), (-12, 146, -5, 163)]),
    "AUS": ("Australia", [(-44, 112, -10.3, 154.5), (-32, 158.5, -28.5, 168.5)]),
    "NZL": ("New Zealand", [(-55, 158, -34, 180), (-45, -179, -29, -175)]),
    "PAC": ("Pacific islands", [(-25, 163, 15, 180), (0.8, 131, 21, 163), (-28, -180, 10, -124)]),
    "HAW": ("Hawaii", [(18, -179, 29, -154)]),
    "ANT": (
        "Antarctica and its islands",
        [(-90, -180, -58, 180), (-56, -40, -53, -34), (-41, -13.5, -36, -9), (-54, 36, -37, 78.5)],
    ),
}

# Each may use those above it.
GROUPS = {
    "WEST": "NW SW",
    "EAST": "NE SE",
    "NAM": "WEST EAST",
    "MESO": "MEX CAM",
    "AND": "COL PER",  # Tropical Andes
    "AMZ": "AND GUI",  # Amazon basin
    "TROP": "AMZ BRA",
    "ATL": "BRA ARG",  # Atlantic Forest and pampas
    "SAM": "TROP ARG",
    "NEO": "MESO SAM",
    "CONT": "CEU EEU MED",
    "EUR": "GBR SCA CONT",
    "AFR": "WAF EAF SAF",
    "FAR": "SIB CHN JPN",
    "PAL": "EUR NAF MID CAS FAR",  # Palearctic
    "HIM": "IND CHN ICH",  # The Himalayas and the hills beyond
    "ORI": "IND ICH SUN",
    "WORLD": "NAM NEO CAR PAL AFR MAD ORI PHL WAL PAP AUS NZL PAC HAW",
    "FLYWAY": "CHN JPN ORI PHL WAL PAP AUS",  # East Asian-Australasian
    "COAST": "NAM NEO CAR GAL EUR NAF MID AFR MAD FLYWAY NZL",
    "TROPICS": "SE MESO CAR COL GAL BRA WAF EAF MAD MID FLYWAY PAC HAW",  # Warm seas
    "SOUTHERN": "ANT ARG BRA SAF AUS NZL",  # Southern Ocean
}

ALL_YEAR = "y"
ABSENT = "-"
# Never nothing: birds stray, escape and live in zoos, and the table has errors.
STRAY = 0.01

# How likely a bird is in each month from January, against one that lives there all year.
# Summer and winter are the northern ones, everywhere.
SEASONS: dict[str, list[float]] = {
    ALL_YEAR: [1] * 12,
    "s": [0.1, 0.15, 0.5, 1, 1, 1, 1, 1, 1, 0.7, 0.2, 0.1],
    "w": [1, 1, 1, 1, 0.5, 0.15, 0.15, 0.4, 0.8, 1, 1, 1],
    "p": [0.1, 0.1, 0.5, 1, 1, 0.3, 0.4, 1, 1, 1, 0.4, 0.1],  # On passage
    "r": [0.15] * 12,  # Rare, or only in a corner of the zone
    ABSENT: [STRAY] * 12,
}
