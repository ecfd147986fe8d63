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
EXAMPLES = [{"fence": "5,5 55,5", "verdict": "fail"}]
CITY_PATH = "cities/los-angeles-ca.yaml"
CLAUSE_PATH = "cities/raleigh-nc.yaml"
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
        (CITY_PATH, "\nrules:", "\nstate: CA\nrules:", "repeated key state"),
        (CITY_PATH, "name: Los Angeles", 'name: "Los\\0"', "NUL character"),
        (CITY_PATH, "'2023-01-01'", "2023-02-30", "los-angeles-ca.yaml: day"),
        (CLAUSE_PATH, "[chain_link]", "[chainlink]", r"when.materials.0: .*found 'chainlink'"),
        (CLAUSE_PATH, "min_open_percent", "min_openness", "when.min_openness: Extra inputs"),
        (CLAUSE_PATH, "- id: front_setback", "- id: setback", "front_setback, which is missing"),
        (CLAUSE_PATH, "questions:", "questions:\n- {id: lake, text: A}", "no clause reads it"),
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


def test_errors_in_several_files_are_reported_together(data_directory):
    for relative_path in (CITY_PATH, CLAUSE_PATH):
        (data_directory / relative_path).write_text("[]")

    with pytest.raises(DataFileError, match="(?s)los-angeles-ca.yaml.*raleigh-nc.yaml"):
        read_coverage_data(data_directory)


def create_clause_overrides(**clause):
    return {"clauses": [{"label": "here", **clause}], "examples": EXAMPLES}


def test_empty_directory_is_rejected(tmp_path):
    with pytest.raises(DataFileError, match="contains no data files"):
        read_coverage_data(tmp_path)


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"unit": "usd"}, "requires unit ft"),
        ({"zone": "side_rear"}, "contradicts zone"),
        ({"limit_value": -1}, "greater than or equal to 0"),
        ({"limit_value": float("inf")}, "finite number"),
        ({"prohibited_materials": ["chainlink"]}, "Extra inputs"),
        ({"outcome": "allowed"}, "only outcome is requires_review"),
        ({"fee_steps": {"included_length_ft": 0, "step_length_ft": 1, "amount": 1}}, "fee_steps"),
        (create_clause_overrides(when={"height_above_ft": 4}), "a limit_value or an outcome"),
        (create_clause_overrides(when={}, limit_value=6), "requires a condition"),
        (create_clause_overrides(when={"yards": []}, limit_value=6), "at least 1 item"),
        (create_clause_overrides(when={"lot_lines": ["alley"]}, limit_value=6), "category setback"),
        (
            {**create_clause_overrides(when={"is_mixed": True}, limit_value=6), "examples": []},
            "requires examples",
        ),
        ({"code_section_url": "city.test/code"}, "code_section_url"),
    ],
)
def test_contradictory_rule_is_rejected(overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        RuleDefinition(**{**VALID_RULE, **overrides})
