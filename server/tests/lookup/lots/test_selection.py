from dataclasses import replace

import pytest
from shapely import box

from cornerpost.lookup.lots import describe_lot, find_candidate, rank_candidates, select_parcel
from cornerpost.upstream.models import ParcelRecord
from tests.lookup.lots.blocks import (
    INTERIOR_BLOCK,
    LOT,
    create_address,
    create_record,
    project_polygon,
)

# The point lies inside 105 Main.
ADDRESS = create_address((125, -100))
PARCEL = create_record("100 MAIN", LOT)
OTHER_RECORDS = [create_record(*entry) for entry in INTERIOR_BLOCK.items() if entry[1] != LOT]
ADJOINING_SHAPE = box(50, 0, 100, 90)


def test_address_chooses_the_parcel_wherever_the_point_falls():
    assert select_parcel([*OTHER_RECORDS, PARCEL], ADDRESS) == PARCEL


def test_nearest_parcel_is_never_chosen():
    assert select_parcel(OTHER_RECORDS, ADDRESS) is None


def test_intersection_chooses_no_parcel():
    address = replace(ADDRESS, matched_address="MAIN ST & OAK AVE, DETROIT, MI, 48216")
    assert select_parcel([PARCEL], address) is None


@pytest.mark.parametrize(
    ("typed", "other_address"),
    [
        ("100 S Main St", "100 S MAIN ST"),
        ("100 Main St", "100 S MAIN ST"),
        ("100 N Main Ct", "100 N MAIN CT"),
        ("100 N Maine St", "100 N MAINE ST"),
    ],
)
def test_rewritten_address_chooses_no_parcel_if_the_typed_one_exists(typed, other_address):
    address = replace(ADDRESS, typed_address=typed, matched_address="100 N MAIN ST, DETROIT, MI")
    records = [
        create_record("100 N MAIN ST", LOT),
        create_record(other_address, ADJOINING_SHAPE, parcel_id="2"),
    ]
    assert select_parcel(records, address) is None


def test_stacked_units_are_one_lot():
    units = [create_record(f"100 MAIN {unit}", LOT, parcel_id=unit) for unit in "123"]
    assert select_parcel(units, ADDRESS).rings == PARCEL.rings


def test_stacked_units_give_no_other_unit_id_or_address():
    units = [create_record(f"100 MAIN {unit}", LOT, parcel_id=unit) for unit in "123"]
    parcel = select_parcel(units, ADDRESS)
    assert (parcel.parcel_id, parcel.site_address) == (None, None)


def test_touching_rows_with_one_id_are_merged():
    parcel = select_parcel([PARCEL, create_record("100 MAIN", ADJOINING_SHAPE)], ADDRESS)
    polygon = project_polygon(describe_lot(parcel, ADDRESS, [], [], None).polygon)
    assert polygon.area == pytest.approx(LOT.area + ADJOINING_SHAPE.area, rel=0.002)


@pytest.mark.parametrize(
    "other",
    [
        create_record("100 MAIN", ADJOINING_SHAPE, parcel_id="2"),
        create_record("100 MAIN", box(200, 0, 250, 120)),
    ],
    ids=["different id", "not touching"],
)
def test_two_lots_with_one_address_choose_no_parcel(other):
    assert select_parcel([PARCEL, other], ADDRESS) is None


@pytest.mark.parametrize("rings", [[], [[]], [[[-82.93, 42.38]] * 4]])
def test_row_without_an_area_is_neither_chosen_nor_offered(rings):
    records = [ParcelRecord("1", "100 MAIN", rings)]
    assert select_parcel(records, ADDRESS) is None
    assert rank_candidates(records, ADDRESS, 5) == []


def test_candidates_start_with_the_address_and_the_lots_beside_it():
    candidates = rank_candidates([*OTHER_RECORDS, PARCEL], ADDRESS, 3)
    assert [entry.site_address for entry in candidates] == ["100 Main", "102 Main", "98 Main"]


def test_unnumbered_candidates_are_ordered_by_distance():
    records = [create_record(None, box(x, 0, x + 50, 120)) for x in (400, 100, 250)]
    candidates = rank_candidates(records, ADDRESS, 3)
    west_edges = [round(project_polygon(entry.polygon).bounds[0]) for entry in candidates]
    assert west_edges == [100, 250, 400]


def test_repeated_shape_is_offered_once():
    assert len(rank_candidates([PARCEL, PARCEL, create_record("100 MAIN 2", LOT)], ADDRESS, 5)) == 1


def test_candidate_id_distinguishes_rows_with_one_id_and_address():
    records = [create_record("100 MAIN", ADJOINING_SHAPE), PARCEL]
    candidates = rank_candidates(records, ADDRESS, 2)
    assert [find_candidate(records[::-1], entry.candidate_id) for entry in candidates] == records


def test_unknown_candidate_id_finds_nothing():
    assert find_candidate([PARCEL], "0" * 16) is None
