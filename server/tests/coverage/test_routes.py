import pytest


def index_by_id(items):
    return {item["id"]: item for item in items}


def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_coverage_lists_every_city_and_source(client, coverage_data):
    body = client.get("/coverage").json()

    assert set(index_by_id(body["cities"])) == {city.id for city in coverage_data.cities}
    assert set(index_by_id(body["sourceOffices"])) == {item.id for item in coverage_data.sources}


@pytest.mark.parametrize(
    ("city_id", "expected_keys"),
    [
        ("duluth-mn", {"heightLimits", "setback"}),
        # These two have height and fee rules without a number.
        ("gp-woods-mi", {"permitForm", "cityForm"}),
        ("gp-park-mi", {"permitForm", "cityForm"}),
    ],
)
def test_coverage_says_what_is_on_file(client, city_id, expected_keys):
    on_file = index_by_id(client.get("/coverage").json()["cities"])[city_id]["onFile"]

    assert {key for key, is_on_file in on_file.items() if is_on_file} == expected_keys


def test_city_names_its_parcel_offices(client):
    cities = index_by_id(client.get("/coverage").json()["cities"])

    assert cities["gp-shores-mi"]["parcelOfficeIds"] == ["macomb-mi", "wayne-mi"]


def test_clause_lists_only_its_own_conditions(client):
    rules = index_by_id(client.get("/cities/duluth-mn").json()["rules"])

    [clause] = rules["duluth-mn:setback:side_rear:1"]["clauses"]

    assert clause["when"] == {"lotLines": ["left", "right", "rear"]}


def test_source_office_has_its_credit_and_terms(client):
    offices = index_by_id(client.get("/coverage").json()["sourceOffices"])

    assert offices["statewide-nc"] == {
        "id": "statewide-nc",
        "state": "NC",
        "area": "North Carolina",
        "officeName": "NC OneMap",
        "url": "https://www.nconemap.gov/",
        "dataKind": "parcels",
        "credit": "NC OneMap",
        "termsUrl": "https://www.nconemap.gov/pages/terms",
    }


def test_grosse_pointe_city_includes_its_template_and_own_form(client, coverage_data):
    city = client.get("/cities/gp-park-mi").json()

    assert city["formTemplate"] == coverage_data.form_templates[0].model_dump(by_alias=True)
    assert city["cityForm"]["title"] == "Fence Permit"


def test_other_city_has_null_form_keys(client):
    city = client.get("/cities/duluth-mn").json()

    assert (city["formTemplateId"], city["formTemplate"], city["cityForm"]) == (None, None, None)


def test_unknown_city_returns_404(client):
    response = client.get("/cities/detroit-mi")

    assert (response.status_code, response.json()["code"]) == (404, "city_not_found")


def test_city_id_with_a_null_byte_is_an_invalid_request(client):
    assert client.get("/cities/a%00b").status_code == 422
