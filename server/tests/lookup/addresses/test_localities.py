import pytest

from cornerpost.lookup.addresses import compare_localities

DULUTH = "12 N OAK ST, DULUTH, MN, 55802"


@pytest.mark.parametrize(
    "typed_address",
    [
        "12 N Oak St",
        "12 Oak",
        "12 Oak St N",
        "12 N Oak St Apt 2",
        "12 N Oak St, Apt B, Duluth",
        "12 N Oak St #4 Duluth MN",
        "12 n oak street duluth minnesota 55802-1234",
        "12 N Oak Duluth",
        "12 N Oka St, Duluht, MN",
        "12 N Oak St, City of Duluth",
        "12 N Oak St, Duluth, Minn.",
        "12 N Oak St, Duluth, MN 55811",
        "12 N Oak St, MN",
        "12 N Oak St 55802",
        "12, N Oak St, Duluth",
    ],
)
def test_same_locality_has_no_difference(typed_address):
    assert compare_localities(typed_address, DULUTH, "Duluth") is None


@pytest.mark.parametrize(
    ("typed_address", "matched_address", "municipality"),
    [
        ("12 Oak Ct", "12 OAK CT, DULUTH, MN, 55802", "Duluth"),
        ("12 Oak St NE", "12 OAK ST NE, DULUTH, MN, 55802", "Duluth"),
        ("12 Oak St, Wyoming", "12 OAK ST, WYOMING, MI, 49509", "Wyoming"),
        ("12 Oak St S St Paul", "12 OAK ST, SOUTH SAINT PAUL, MN, 55075", "South St. Paul"),
        ("12 Oak St, Mt. Airy, MD", "12 OAK ST, MOUNT AIRY, MD, 21771", "Mount Airy"),
        ("12 Oak St, Boston, MA", "12 OAK ST, DORCHESTER, MA, 02121", "Boston"),
        ("12 County Road 42 Duluth", "12 CO RD 42, DULUTH, MN, 55802", "Duluth"),
        ("12 Park Place Dr", "12 PARK PLACE DR, DULUTH, MN, 55802", "Duluth"),
        ("12 Oak Park Pk", "12 OAK PARK PK, DULUTH, MN, 55802", "Duluth"),
        ("12 S 200 E, St George, UT", "12 S 200 E, SAINT GEORGE, UT, 84770", "St. George"),
    ],
)
def test_street_and_city_words_are_not_confused(typed_address, matched_address, municipality):
    assert compare_localities(typed_address, matched_address, municipality) is None


@pytest.mark.parametrize(
    ("typed_address", "expected"),
    [
        ("12 N Oak St, Duluth, GA", ("other_state", "Duluth, GA")),
        ("12 N Oak St Superior Wisconsin", ("other_state", "Superior, WI")),
        ("12 N Oak St, Proctor, MN", ("other_city", "Proctor, MN")),
        ("12 N Oak St Proctor", ("other_city", "Proctor")),
        ("12 N Oak St 55810", ("other_city", "55810")),
    ],
)
def test_match_elsewhere_is_a_difference(typed_address, expected):
    difference = compare_localities(typed_address, DULUTH, "Duluth")
    assert (difference.kind, difference.typed_locality) == expected


def test_cities_that_share_most_words_differ():
    matched_address = "12 OAK ST, GROSSE POINTE FARMS, MI, 48236"
    typed_address = "12 Oak St, Grosse Pointe Park"
    difference = compare_localities(typed_address, matched_address, "Grosse Pointe Farms")
    assert difference.kind == "other_city"


@pytest.mark.parametrize("typed_address", ["12 N Oak St", "12 N Oak St, Duluth, MN"])
@pytest.mark.parametrize("municipality", ["Hermantown", None])
def test_postal_city_can_differ_from_the_municipality(typed_address, municipality):
    difference = compare_localities(typed_address, DULUTH, municipality)
    assert (difference.kind, difference.typed_locality) == ("postal_city", "Duluth")
