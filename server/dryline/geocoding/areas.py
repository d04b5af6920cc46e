"""The region and country names by which a query can qualify a place."""

from functools import cache

from babel import Locale

from dryline.catalog.service import CatalogRoad
from dryline.geocoding.normalization import collect_words, split_words

COUNTRY_NAME_LANGUAGES = ("en", "de", "fr", "it", "es")

# Names in common use that CLDR does not give in these languages.
COUNTRY_ALIASES = {
    "AE": "UAE",
    "CZ": "Czech Republic",
    "GB": "UK, Great Britain, Großbritannien",
    "NL": "Holland",
    "NO": "Norge",
    "TR": "Turkey",
    "US": "USA, United States of America",
}

# GeoNames and the catalogue each give a region one name, English or local, and not always the
# same one. A region therefore has all the names of every group that contains its name.
REGION_NAME_GROUPS = (
    ("Alberta", "AB"),
    ("Andalusia", "Andalucía", "Andalusien"),
    ("Aosta Valley", "Valle d'Aosta", "Vallée d'Aoste", "Aostatal"),
    ("Apulia", "Puglia", "Apulien"),
    ("Baden-Wurttemberg", "Baden-Württemberg"),
    ("Balearic Islands", "Illes Balears", "Islas Baleares", "Balearen"),
    ("Basel-City", "Basel-Stadt"),
    ("Basilicate", "Basilicata"),
    ("Basque Country", "País Vasco", "Euskadi", "Baskenland"),
    ("Bavaria", "Bayern"),
    ("Bern", "Berne"),
    ("Bourgogne-Franche-Comté", "Burgundy", "Burgund"),
    ("British Columbia", "BC"),
    ("Brittany", "Bretagne"),
    ("Canary Islands", "Islas Canarias", "Kanaren"),
    ("Carinthia", "Kärnten"),
    ("Castille and León", "Castile and León", "Castilla y León"),
    ("Castille-La Mancha", "Castile-La Mancha", "Castilla-La Mancha"),
    ("Catalonia", "Catalunya", "Cataluña", "Katalonien"),
    ("Corsica", "Corse", "Korsika"),
    ("Fribourg", "Freiburg"),
    ("Friuli Venezia Giulia", "Friuli-Venezia Giulia", "Friaul"),
    ("Geneva", "Genève", "Genf"),
    ("Grisons", "Graubünden", "Grigioni"),
    ("Hesse", "Hessen"),
    ("Liguria", "Ligurien"),
    ("Lombardy", "Lombardia", "Lombardei"),
    ("Lower Austria", "Niederösterreich"),
    ("Lower Saxony", "Niedersachsen"),
    ("Lucerne", "Luzern"),
    ("Mecklenburg-Vorpommern", "Mecklenburg-Western Pomerania"),
    ("Navarre", "Navarra"),
    ("New Aquitaine", "Nouvelle-Aquitaine"),
    ("New South Wales", "NSW"),
    ("Normandy", "Normandie"),
    ("North Rhine-Westphalia", "Nordrhein-Westfalen", "NRW"),
    ("Northern Territory", "NT"),
    ("Nova Scotia", "NS"),
    ("Occitanie", "Occitania", "Okzitanien"),
    ("Ontario", "ON"),
    ("Piedmont", "Piemonte", "Piemont"),
    ("Quebec", "QC"),
    ("Queensland", "QLD"),
    ("Rheinland-Pfalz", "Rhineland-Palatinate"),
    ("Sardinia", "Sardegna", "Sardinien"),
    ("Saxony", "Sachsen"),
    ("Saxony-Anhalt", "Sachsen-Anhalt"),
    ("Sicily", "Sicilia", "Sizilien"),
    ("South Australia", "SA"),
    ("Styria", "Steiermark"),
    ("Thuringia", "Thüringen"),
    ("Ticino", "Tessin"),
    ("Trentino-Alto Adige", "South Tyrol", "Südtirol"),
    ("Trentino-Alto Adige", "Trentino"),
    ("Tuscany", "Toscana", "Toskana"),
    ("Tyrol", "Tirol", "Osttirol"),
    ("Upper Austria", "Oberösterreich"),
    ("Valais", "Wallis"),
    ("Vaud", "Waadt"),
    ("Vienna", "Wien"),
    ("Western Australia", "WA"),
    ("Zurich", "Zürich"),
)


@cache
def collect_country_words(country: str) -> frozenset[str]:
    names = [Locale(language).territories[country] for language in COUNTRY_NAME_LANGUAGES]
    return collect_words([*names, COUNTRY_ALIASES.get(country, "")]) | {country.lower()}


@cache
def collect_region_words(region: str, region_code: str = "") -> frozenset[str]:
    aliases = [name for group in REGION_NAME_GROUPS if region in group for name in group]
    # The code is not a spelling: Montana's "MT" does not stand for "mount".
    return collect_words([region, *aliases]).union(split_words(region_code))


def collect_road_keywords(road: CatalogRoad) -> frozenset[str]:
    """Return the words of the names, region and countries of `road`."""
    countries = filter(None, [road.country, road.border_country])
    return collect_words([road.name, *road.aliases]).union(
        collect_region_words(road.region), *map(collect_country_words, countries)
    )
