from hypothesis import given
from hypothesis import strategies as st

from cornerpost.lookup.addresses import (
    clean_address,
    find_best_matches,
    format_address,
    is_address_changed,
    parse_address,
    parse_locality,
    restore_unit,
)

LOCALITY = parse_locality("1 OAK ST, SAINT PAUL, MN, 55104")
AMBIGUOUS_WORDS = "N WEST ST CT AVE APT # , - 1/2 12 55104 MN PAUL OAK A REAR CO RD . ' _".split()

arbitrary_lines = st.one_of(
    st.text(), st.lists(st.sampled_from(AMBIGUOUS_WORDS), max_size=8).map(" ".join)
).map("12 {}".format)
street_lines = st.builds(
    "{} {}{} {}".format,
    st.integers(1, 99_999),
    st.sampled_from(["", "N ", "SW "]),
    st.sampled_from(["OAK", "10TH", "ST ANNE", "O'BRIEN", "COURT", "LAKE SHORE", "NORTH", "B"]),
    st.sampled_from(["ST", "CT", "AVE", "WAY"]),
)


@given(st.text())
def test_cleaned_text_is_printable_and_single_spaced(text):
    cleaned = clean_address(text)
    assert cleaned.isprintable()
    assert cleaned == " ".join(cleaned.split())


@given(arbitrary_lines)
def test_any_parsed_address_matches_itself(line):
    address = parse_address(line, LOCALITY)
    assert address is None or find_best_matches(address, [line], LOCALITY) == [0]


@given(street_lines, st.sampled_from([" ", ", ", "\n"]), st.sampled_from([str.lower, str.title]))
def test_case_and_separators_are_not_a_change(line, separator, change_case):
    typed = clean_address(change_case(separator.join([line, "ST PAUL", "MN 55104", "USA"])))
    assert not is_address_changed(typed, f"{line}, SAINT PAUL, MN, 55104")


@given(street_lines, street_lines)
def test_display_form_is_a_change_only_for_a_different_address(first, second):
    typed = format_address(f"{first}, SAINT PAUL, MN, 55104")
    assert is_address_changed(typed, f"{second}, SAINT PAUL, MN, 55104") == (first != second)


@given(street_lines, st.lists(st.sampled_from(AMBIGUOUS_WORDS), max_size=3))
def test_display_form_is_stable_when_looked_up_again(line, trailing_words):
    matched = f"{line}, SAINT PAUL, MN, 55104"
    displayed = format_address(restore_unit(" ".join([line, *trailing_words]), matched))
    assert format_address(restore_unit(displayed, matched)) == displayed
