import pytest

from cornerpost.lookup.addresses import is_address_changed, restore_unit

MATCHED_ADDRESS = "585 N 5TH ST, GROSSE POINTE, MI, 48230"


@pytest.mark.parametrize(
    "typed",
    [
        "585 north fifth street",
        "585 N. 5th",
        "585, N 5th St, Grosse Pointe Park",
        "585 n 5th grosse pointe park michigan",
        "585 N 5th St Detroit MI",
        "585 N 5th St Apt 3 48230",
        "585 N 5th St, Grosse Pointe, MI 48230",
    ],
)
def test_respelling_is_not_a_change(typed):
    assert not is_address_changed(typed, MATCHED_ADDRESS)


@pytest.mark.parametrize(
    "typed",
    [
        "58 N 5th St",
        "583-585 N 5th St",
        "585 5th St",
        "585 S 5th St",
        "585 N 6th St",
        "585 N 5th Ct grosse pointe",
        "585 N 5th Curve",
        "N 5th St",
    ],
)
def test_different_number_or_street_is_a_change(typed):
    assert is_address_changed(typed, MATCHED_ADDRESS)


def test_dropped_direction_is_a_change():
    assert is_address_changed("4963 N Capac Rd", "4963 CAPAC RD, CAPAC, MI, 48014")


@pytest.mark.parametrize(
    ("typed", "expected_street_line"),
    [
        ("585 1/2 N 5th St", "585 1/2 N 5TH ST"),
        ("585b north fifth", "585B N 5TH ST"),
        ("585 N 5th St, Apt. 3, Detroit", "585 N 5TH ST APT 3"),
        ("585 N 5ht St #3 Detroit", "585 N 5TH ST #3"),
        ("585N 5th St", "585 N 5TH ST"),
        ("585 N 5th St 48230", "585 N 5TH ST"),
        ("585 Michigan 5", "585 N 5TH ST"),
    ],
)
def test_only_a_typed_suffix_or_unit_is_restored(typed, expected_street_line):
    assert restore_unit(typed, MATCHED_ADDRESS).split(",")[0] == expected_street_line
