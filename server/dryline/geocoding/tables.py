"""Schema of the place index. The file is derived data: it is rebuilt, never migrated."""

from sqlalchemy import Column, Double, Index, Integer, MetaData, Table, Text

SCORE_BAND_WIDTH = 100

metadata = MetaData()

places = Table(
    "places",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("name", Text, nullable=False),
    Column("region", Text, nullable=False),
    Column("country", Text, nullable=False),
    Column("lat", Double, nullable=False),
    Column("lon", Double, nullable=False),
    Column("elevation_m", Integer),
    Column("catalog_id", Text),
    Column("time_zone", Text, nullable=False),
    # Normalized words of the name, region and country, separated by spaces.
    Column("keywords", Text, nullable=False),
    # The position on the unit sphere, where the poles and longitude 180 are not special cases.
    Column("x", Double, nullable=False),
    Column("y", Double, nullable=False),
    Column("z", Double, nullable=False),
    Index("places_by_position", "z", "x", "y"),
)

search_keys = Table(
    "search_keys",
    metadata,
    Column("key", Text, primary_key=True),
    # Part of the primary key so that the rows of one key are stored in ranking order.
    Column("exact_score", Integer, primary_key=True),
    Column("place_id", Integer, primary_key=True),
    Column("prefix_score", Integer, nullable=False),
    # prefix_score // SCORE_BAND_WIDTH, and at least 0.
    Column("score_band", Integer, nullable=False),
    # A prefix query reads this index band by band, from the highest, and stops at its row limit.
    # Its cost is therefore almost independent of how many keys start with the prefix.
    Index("search_keys_by_score_band", "score_band", "key", "prefix_score"),
    sqlite_with_rowid=False,
)
