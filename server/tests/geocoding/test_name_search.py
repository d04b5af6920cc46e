import pytest

from dryline.catalog.service import load_roads


@pytest.fixture
def search(place_index):
    def list_labels(query):
        return [f"{place.name}, {place.region}" for place in place_index.search_by_name(query)]

    return list_labels


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("munchen", "Munich, Bavaria"),
        ("MÜNCHEN", "Munich, Bavaria"),
        ("Mu\N{COMBINING DIAERESIS}nchen", "Munich, Bavaria"),
        ("Muenchen", "Munich, Bavaria"),
        ("groedner joch", "Gardena Pass, South Tyrol"),
        ("tromso", "Tromsø, Troms og Finnmark"),
        ("lodz", "Łódź, Łódź Voivodeship"),
        ("İSTANBUL", "Istanbul, Istanbul"),
        ("Großglockner", "Grossglockner High Alpine Road, Salzburg"),
    ],
)
def test_ignores_case_and_accents(search, query, expected):
    assert search(query)[0] == expected


@pytest.mark.parametrize("query", ["  bormio  ", '"Bormio"', "bormio%", "bormio\0", "bormio 🏍️"])
def test_ignores_stray_characters(search, query):
    assert search(query) == ["Bormio, Lombardy"]


@pytest.mark.parametrize("query", ["", "  ", "%", "_", "'", "\0", "🏍️", "\ud800"])
def test_a_query_without_words_finds_nothing(search, query):
    assert search(query) == []


@pytest.mark.parametrize("query", ["st. moritz", "St.Moritz", "sankt moritz", "Saint-Moritz"])
def test_accepts_each_form_of_saint(search, query):
    assert search(query)[0] == "St. Moritz, Grisons"


@pytest.mark.parametrize(
    ("query", "expected"),
    [("stilfserjoch", "Stelvio Pass, Lombardy"), ("timmels joch", "Timmelsjoch, Tyrol")],
)
def test_accepts_other_word_spacing(search, query, expected):
    assert search(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("innsb", "Innsbruck, Tyrol"),
        ("st anton", "St Anton am Arlberg, Tyrol"),
        ("galib", "Col du Galibier, Auvergne-Rhône-Alpes"),
    ],
)
def test_completes_a_prefix(search, query, expected):
    assert search(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("wien", "Vienna, Vienna"),
        ("roma", "Rome, Lazio"),
        ("milano", "Milan, Lombardy"),
        ("venezia", "Venice, Veneto"),
        ("Sitten", "Sion, Valais"),
        ("Mailand", "Milan, Lombardy"),
        ("Sterzing", "Vipiteno, Trentino-Alto Adige"),
        ("Москва", "Moscow, Moscow"),
        ("東京", "Tokyo, Tokyo"),
        ("القاهرة", "Cairo, Cairo"),
        ("서울", "Seoul, Seoul"),
    ],
)
def test_finds_names_in_other_languages(search, query, expected):
    assert search(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("Springfield, Illinois", "Springfield, Illinois"),
        ("Springfield, IL, USA", "Springfield, Illinois"),
        ("Springfield Illi", "Springfield, Illinois"),
        ("Bormio Italy", "Bormio, Lombardy"),
        ("Bormio Italien", "Bormio, Lombardy"),
        ("Italy Bormio", "Bormio, Lombardy"),
        ("Sölden Tirol", "Sölden, Tyrol"),
        ("Timmelsjoch Italy", "Timmelsjoch, Tyrol"),
    ],
)
def test_a_region_or_country_narrows_the_results(search, query, expected):
    assert search(query) == [expected]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("Villach Kaernten", "Villach, Carinthia"),
        ("Bozen Suedtirol", "Bolzano, Trentino-Alto Adige"),
        ("Neumarkt, Suedtirol", "Egna, Trentino-Alto Adige"),
        ("Chur Graubuenden", "Chur, Grisons"),
        ("Ulm Baden-Wuerttemberg", "Ulm, Baden-Wurttemberg"),
        ("Lienz Oesterreich", "Lienz, Tyrol"),
        ("Wil St. Gallen", "Wil, Saint Gallen"),
        ("Koblenz Rhineland-Palatinate", "Koblenz, Rheinland-Pfalz"),
        ("Bernina Grisons", "Bernina Pass, Graubünden"),
    ],
)
def test_accepts_other_names_and_spellings_of_a_qualifier(search, query, expected):
    assert search(query)[0] == expected


@pytest.mark.parametrize("query", ["Bormio Norway", "Passo di Stelvio Norway"])
def test_another_country_excludes_the_place(search, query):
    assert search(query) == []


@pytest.mark.parametrize(
    ("query", "expected"),
    [("Puno", "Puno, Puno"), ("Frisco", "Frisco, Texas"), ("Sion", "Sion, Valais")],
)
def test_a_main_name_precedes_an_alternate_name_of_a_larger_city(search, query, expected):
    assert search(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "higher", "lower"),
    [
        pytest.param("bern", "Bern, Bern", "Bernina Pass, Graubünden", id="exact, prefix"),
        pytest.param(
            "stel", "Stelvio Pass, Lombardy", "Stellenbosch, Western Cape", id="road, city"
        ),
        pytest.param("paris", "Paris, Île-de-France", "Paris, Texas", id="larger, smaller"),
        pytest.param("geneva", "Genève, Geneva", "Geneva, Illinois", id="translated city, town"),
        pytest.param("lech", "Lech, Vorarlberg", "Lecco, Lombardy", id="name, dialect form"),
        pytest.param("venice", "Venice, Illinois", "Dayton, Ohio", id="name, former name"),
        pytest.param("milan mi", "Milan, Michigan", "Milan, Lombardy", id="code, partial keyword"),
    ],
)
def test_ranks_in_order(search, query, higher, lower):
    labels = search(query)

    assert labels.index(higher) < labels.index(lower)


def test_a_pass_precedes_the_hamlet_that_it_is_named_after(search):
    assert search("stelvio")[:2] == ["Stelvio Pass, Lombardy", "Stelvio, Trentino-Alto Adige"]


def test_lists_a_place_once_however_many_of_its_names_match(search):
    assert search("mun").count("Munich, Bavaria") == 1


def test_every_road_is_the_first_result_for_its_name(place_index):
    first_ids = [place_index.search_by_name(road.name)[0].catalog_id for road in load_roads()]

    assert first_ids == [road.id for road in load_roads()]


def test_every_alias_finds_its_road(search):
    unmatched_aliases = [
        alias
        for road in load_roads()
        for alias in road.aliases
        if f"{road.name}, {road.region}" not in search(alias)
    ]

    assert unmatched_aliases == []
