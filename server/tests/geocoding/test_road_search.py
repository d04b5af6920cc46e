import pytest


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ("St Gotthard Pass", "gotthard-pass"),
        ("St. Gotthard", "gotthard-pass"),
        ("Grossglockner Pass", "grossglockner-high-alpine-road"),
        ("Trollstigen Pass", "trollstigen"),
        ("Trollstigen Pass, Norway", "trollstigen"),
        ("Passo di Stelvio", "stelvio-pass"),
        ("Col de Galibier", "col-du-galibier"),
        ("Mt Evans Road", "mount-blue-sky-scenic-byway"),
    ],
)
def test_finds_a_road_named_with_other_generic_words(place_index, query, expected_id):
    assert place_index.search_by_name(query)[0].catalog_id == expected_id


@pytest.mark.parametrize("query", ["Col de Galib", "Galibier Ro", "Col de Galibier Fra"])
def test_the_last_word_may_be_incomplete(place_index, query):
    assert place_index.search_by_name(query)[0].catalog_id == "col-du-galibier"


@pytest.mark.parametrize("query", ["Atlantis Pass", "Sankt Joch Highway", "Joch Norway"])
def test_generic_words_without_a_road_name_match_no_road(place_index, query):
    assert place_index.search_by_name(query) == []
