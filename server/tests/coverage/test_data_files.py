import shutil

import pytest
from pydantic import ValidationError

from cornerpost.coverage.data_files import DATA_DIRECTORY, DataFileError, read_coverage_data
from cornerpost.coverage.file_schemas import RuleDefinition

VALID_RULE = {
    "category": "height_front",
    "zone": "front",
    "limit_value": 4,
    "unit": "ft",
    "code_section_url": "https://city.test/code",
    "source_kind": "code",
    "text": "Front fences can be 4 ft tall.",
}
CITY_PATH = "cities/los-angeles-ca.yaml"
SOURCE_PATH = "sources/denver-co.yaml"


@pytest.fixture
def data_directory(tmp_path):
    return shutil.copytree(DATA_DIRECTORY, tmp_path / "data")


def test_data_covers_57_cities(coverage_data):
    assert len(coverage_data.cities) == 57


def test_only_the_five_grosse_pointes_have_a_form(coverage_data):
    city_ids = {
        city.id for city in coverage_data.cities if city.form_template_id and city.city_form
    }

    assert city_ids == {f"gp-{name}-mi" for name in ("city", "farms", "park", "shores", "woods")}


def test_only_two_dallas_counties_lack_a_parcel_source(coverage_data):
    city_geoids = {geoid for city in coverage_data.cities for geoid in city.county_geoids}
    source_geoids = {geoid for source in coverage_data.sources for geoid in source.county_geoids}

    assert city_geoids - source_geoids == {"48257", "48397"}


@pytest.mark.parametrize(
    ("relative_path", "old_text", "new_text", "expected_message"),
    [
        (CITY_PATH, "permit_note:", "permit_notes:", "permit_notes"),
        (CITY_PATH, "id: los-angeles-ca", "id: pasadena-ca", "differs from the file name"),
        (CITY_PATH, "name: Los", "name: [Los", "los-angeles-ca.yaml"),
        # YAML reads this unquoted GEOID as an octal integer.
        (CITY_PATH, "'0644000'", "0644000", "place_geoid"),
        (CITY_PATH, "'0644000'", "'0643000'", "place_geoid 0643000 appears 2 times"),
        (CITY_PATH, "'06037'", "'06001'", "no parcel source"),
        (CITY_PATH, "\nrules:", "\nform_template_id: absent\nrules:", "unknown form_template_id"),
        (SOURCE_PATH, "'08031'", "'04013'", "county 04013 appears 2 times"),
        (SOURCE_PATH, "SCHEDNUM", "'*'", "parcel_id_field"),
        (SOURCE_PATH, "state: CO", "state: null", "county_geoids must be empty"),
    ],
)
def test_invalid_file_is_rejected_with_its_cause(
    data_directory, relative_path, old_text, new_text, expected_message
):
    path = data_directory / relative_path
    path.write_bytes(path.read_bytes().replace(old_text.encode(), new_text.encode()))

    with pytest.raises(DataFileError, match=expected_message):
        read_coverage_data(data_directory)


def test_empty_directory_is_rejected(tmp_path):
    with pytest.raises(DataFileError, match="contains no data files"):
        read_coverage_data(tmp_path)


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"unit": "usd"}, "requires unit ft"),
        ({"zone": "side_rear"}, "contradicts zone"),
        ({"limit_value": -1}, "greater than or equal to 0"),
        ({"conditional_limit_value": 3}, "less strict"),
        ({"category": "setback", "conditional_limit_value": 5}, "less strict"),
        ({"limit_value": None, "conditional_limit_value": 6}, "requires limit_value"),
        ({"rear_yard_only": True}, "requires category height_side_rear"),
        ({"category": "setback", "front_depth_ft": 20}, "requires category height_front"),
        ({"code_section_url": "city.test/code"}, "code_section_url"),
    ],
)
def test_contradictory_rule_is_rejected(overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        RuleDefinition(**{**VALID_RULE, **overrides})
