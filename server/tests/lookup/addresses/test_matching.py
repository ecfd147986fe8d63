import pytest

from cornerpost.lookup.addresses import find_best_matches, parse_locality, parse_requested_address


def find_matches(street_line, site_addresses, typed=None, city="SAINT PAUL, MN, 55104"):
    matched_address = f"{street_line}, {city}"
    requested = parse_requested_address(typed or street_line, matched_address)
    indexes = find_best_matches(requested, site_addresses, parse_locality(matched_address))
    return [site_addresses[index] for index in indexes]


@pytest.mark.parametrize(
    ("street_line", "site_address"),
    [
        ("12 OAK ST", "  0012  oak   Street  "),
        ("12 OAK ST", "12 OAK"),
        ("12 OAK ST", "12 N OAK ST"),
        ("12 N OAK ST", "12 OAK"),
        ("12 N OAK ST", "12 Oak Street North"),
        ("12 OAK ST NW", "12 Oak St. N.W."),
        ("12 6TH ST", "12 SIXTH"),
        ("12 W 25TH ST", "12 W 25 ST"),
        ("12 21ST AVE", "12 TWENTY-FIRST AV"),
        ("12 3 MILE DR", "12 THREE MILE"),
        ("12 SAINT ANNE ST", "12 ST ANNE"),
        ("12 E SAINT CLAIR AVE", "12 E ST.CLAIR"),
        ("12 MCKINLEY AVE", "12 MC KINLEY"),
        ("12 LAKE SHORE RD", "12 LAKESHORE"),
        ("12 OBRIEN CT", "12 O'BRIEN CT"),
        ("12 CANADA BLVD", "12 Cañada Blvd"),
        ("12 OAK RDG", "12 OAK RIDGE"),
        ("12 MARTIN LUTHER KING JR BLVD", "12 M L KING BLVD"),
        ("12 W COURT ST", "12 W COURT"),
        ("12 LAKE TERRACE DR", "12 LAKE TERRACE"),
        ("12 W NORTH AVE", "12 W NORTH"),
        ("12 NORTH ST", "12 NORTH ST ROSEVILLE 55113"),
        ("12 E ST NW", "12 E STREET NW"),
        ("12 CO RD E W", "12 County Road E West"),
        ("12 S 400 W", "12 SOUTH 400 WEST"),
        ("N112W16240 MEQUON RD", "N112 W16240 MEQUON ROAD"),
        ("12 E 200 N", "12 E 200 NORTH ST"),
        ("12 E CO RD 200 N", "12 E CR 200 N"),
        ("12 CANYON CURV", "12 Canyon Curve"),
        ("14 OAK ST", "12-16 OAK ST"),
        ("1236 OAK ST", "1234-36 OAK ST"),
    ],
)
def test_spellings_of_one_address_match(street_line, site_address):
    assert find_matches(street_line, [site_address]) == [site_address]


@pytest.mark.parametrize(
    "site_address",
    [
        "12 OAK ST, CLEVELAND, OH, 44113",
        "12 OAK ST \r\nDALLAS, TX 75252",
        "12 OAK ST ST PAUL",
        "12 OAK   SAINT PAUL  55104",
        "12 OAK ST WEST LAKELAND MN 55104-1234",
        "12 OAK ST APT AB ROSEVILLE, MN",
        "12 OAK ST 55104",
    ],
)
def test_appended_locality_is_ignored(site_address):
    assert find_matches("12 N OAK ST", [site_address]) == [site_address]


def test_street_type_that_equals_the_state_is_kept():
    assert find_matches("12 OAK ST", ["12 OAK CT 06101"], city="HARTFORD, CT, 06101") == []


@pytest.mark.parametrize(("word_count", "expected_match_count"), [(20, 1), (21, 0)])
def test_street_line_has_at_most_20_words(word_count, expected_match_count):
    site_address = "12 OAK ST" + " 1" * (word_count - 2)
    assert len(find_matches("12 OAK ST", [site_address])) == expected_match_count


def test_street_named_after_the_city_is_kept():
    assert find_matches("12 OLD RD", ["12 OLD SAINT PAUL RD"]) == []


@pytest.mark.parametrize(
    ("street_line", "site_address"),
    [
        ("12 N MAIN ST", "12 S MAIN"),
        ("12 N MAIN ST", "12 MAIN ST S"),
        ("12 MAIN ST NW", "12 MAIN ST NE"),
        ("12 OAK CT", "12 OAK ST"),
        ("12 OAK ST", "12 OAK ST CT"),
        ("12 5TH AVE CT E", "12 5TH AVE E"),
        ("12 OAK ST", "112 OAK ST"),
        ("12 OAK ST", "12 OAK RIDGE"),
        ("12 OAK ST", "12 OAKS ST"),
        ("12 1ST ST", "12 21ST ST"),
        ("12 NORTH ST", "12 SOUTH ST"),
        ("12 A ST", "12 B ST"),
        ("12 AVE N", "12 AVENUE M"),
        ("12 N AVE 26", "12 N AVENUE 27"),
        ("12 CO RD 42", "12 COUNTY ROAD 46"),
        ("12 S 400 W", "12 W 400 S"),
        ("13 OAK ST", "12-16 OAK ST"),
        ("N112W16240 MEQUON RD", "N113W16240 MEQUON RD"),
        ("12 E 200 NORTH CIR", "12 E 200 N"),
        ("12 OAK ST", "12 1/2 OAK ST"),
        ("12 1/2 OAK ST", "12 OAK ST"),
        ("12 1/2 OAK ST", "12 OAK ST APT 12"),
        ("12 OAK ST", "12A OAK ST"),
        ("12 OAK ST", "12 OAK ST REAR"),
        ("12 OAK ST BLDG 1 APT 12", "12 OAK ST BLDG 11 APT 2"),
        ("2003 OAK ST", "2001-204 OAK ST"),
        ("12 OAK ST", "12"),
        ("12 OAK ST", "OAK ST"),
    ],
)
def test_different_addresses_never_match(street_line, site_address):
    assert find_matches(street_line, [site_address]) == []


@pytest.mark.parametrize(
    ("street_line", "weaker_match"),
    [
        ("12 OAK CT", "12 OAK"),
        ("12 N OAK ST", "12 OAK ST"),
        ("12 OAK ST", "12 N OAK ST"),
        ("12 OAK ST", "10-14 OAK ST"),
    ],
)
def test_exact_match_is_preferred(street_line, weaker_match):
    assert find_matches(street_line, [weaker_match, street_line]) == [street_line]


@pytest.mark.parametrize(
    "site_addresses",
    [
        ["12 N OAK ST", "12 S OAK ST"],
        ["12 N OAK ST", "12 OAK ST S"],
        ["12 OAK", "12 OAK ST"],
        ["12 OAK 1", "12 OAK 2"],
    ],
)
def test_equally_good_matches_are_all_returned(site_addresses):
    assert find_matches("12 OAK ST", site_addresses) == site_addresses


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("12 Oak St Apt 2", "12 OAK 2"),
        ("12 Oak St, Unit 2, St Paul", "12 OAK ST # 02"),
        ("12 oak st #b saint paul mn", "12B OAK ST"),
        ("12b Oak St", "12 B Oak Street"),
        ("12 1/2 Oak St", "12.5 OAK ST"),
        ("12 Oak St Apt 204", "12-204 OAK ST"),
        ("12 Oak St Apt 2-B Roseville", "12 OAK ST 2B"),
        ("12 Oak St rear", "12 OAK REAR"),
    ],
)
def test_typed_unit_chooses_among_rows(typed, expected):
    assert find_matches("12 OAK ST", ["12 OAK ST", "12 OAK 1", expected], typed) == [expected]


def test_typed_unit_matches_the_whole_building():
    assert find_matches("12 OAK ST", ["12 OAK ST"], "12 Oak St Apt 2") == ["12 OAK ST"]


def test_typed_unit_never_matches_another_unit():
    assert find_matches("12 OAK ST", ["12 OAK ST 1", "12 OAK ST 1"], "12 Oak St Apt 2") == []


def test_unlisted_unit_does_not_single_out_the_common_area():
    site_addresses = ["12 OAK ST", "12 OAK ST UNIT 1"]
    assert find_matches("12 OAK ST", site_addresses, "12 Oak St Unit 7") == site_addresses


def test_whole_building_does_not_hide_a_unit_row_without_a_street_type():
    site_addresses = ["12 OAK CT", "12 OAK 2"]
    assert find_matches("12 OAK CT", site_addresses, "12 Oak Ct Unit 2") == site_addresses


def test_direction_that_the_geocoder_dropped_still_applies():
    site_addresses = ["12 N OAK ST", "12 S OAK ST"]
    assert find_matches("12 OAK ST", site_addresses, "12 South Oak") == ["12 S OAK ST"]
