"""The region and country names by which a query can qualify a place."""

from functools import cache

from babel import Locale

from dryline.geocoding.normalization import split_words

COUNTRY_NAME_LANGUAGES = ("en", "de", "fr", "it", "es")

# Names in common use that CLDR does not give in these languages.
COUNTRY_ALIASES = {
    "AE": "UAE",
    "AT": "Oesterreich",
    "CZ": "Czech Republic",
    "GB": "UK, Great Britain, Großbritannien",
    "NL": "Holland",
    "NO": "Norge",
    "TR": "Turkey",
    "US": "USA, United States of America",
}

# GeoNames' region list is in English only, and has no codes for Canada and Australia.
REGION_ALIASES = {
    "Alberta": "AB",
    "Bavaria": "Bayern",
    "British Columbia": "BC",
    "Carinthia": "Kärnten",
    "Grisons": "Graubünden",
    "Hesse": "Hessen",
    "Lombardy": "Lombardia, Lombardei",
    "Lower Austria": "Niederösterreich",
    "Lower Saxony": "Niedersachsen",
    "New South Wales": "NSW",
    "North Rhine-Westphalia": "Nordrhein-Westfalen, NRW",
    "Northern Territory": "NT",
    "Nova Scotia": "NS",
    "Ontario": "ON",
    "Piedmont": "Piemonte",
    "Quebec": "QC",
    "Queensland": "QLD",
    "Saxony": "Sachsen",
    "Saxony-Anhalt": "Sachsen-Anhalt",
    "South Australia": "SA",
    "South Tyrol": "Südtirol, Alto Adige",
    "Styria": "Steiermark",
    "Thuringia": "Thüringen",
    "Ticino": "Tessin",
    "Trentino-Alto Adige": "South Tyrol, Südtirol",
    "Tuscany": "Toscana, Toskana",
    "Tyrol": "Tirol, Osttirol",
    "Upper Austria": "Oberösterreich",
    "Valais": "Wallis",
    "Western Australia": "WA",
}


@cache
def list_country_words(country: str) -> tuple[str, ...]:
    names = [Locale(language).territories[country] for language in COUNTRY_NAME_LANGUAGES]
    return tuple(split_words(" ".join([country, *names, COUNTRY_ALIASES.get(country, "")])))


@cache
def list_region_words(region: str, region_code: str = "") -> tuple[str, ...]:
    return tuple(split_words(" ".join([region, region_code, REGION_ALIASES.get(region, "")])))
