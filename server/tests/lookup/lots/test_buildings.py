import pytest
from shapely import MultiPolygon, box

from tests.lookup.lots.blocks import INTERIOR_BLOCK, LOT, describe_shape, project_polygon

HOUSE = box(10, 25, 40, 60)
GARAGE = box(28, 95, 48, 117)
SHED = box(2, 108, 10, 118)


def list_buildings(footprints, neighbors=INTERIOR_BLOCK):
    return [
        (building.kind, box(*map(round, project_polygon(building.polygon).bounds)))
        for building in describe_shape(LOT, neighbors, footprints).buildings
    ]


@pytest.mark.parametrize("neighbors", [INTERIOR_BLOCK, {}], ids=["known front", "unknown front"])
def test_buildings_are_classified_by_area(neighbors):
    expected = [("house", HOUSE), ("garage", GARAGE), ("shed", SHED)]
    assert list_buildings([SHED, GARAGE, HOUSE], neighbors) == expected


def test_larger_building_behind_the_house_is_a_garage():
    large_garage = box(5, 80, 45, 115)
    assert list_buildings([large_garage, HOUSE]) == [("house", HOUSE), ("garage", large_garage)]


def test_lone_shed_is_not_a_house():
    assert list_buildings([SHED]) == [("shed", SHED)]


@pytest.mark.parametrize("footprint", [box(46, 25, 80, 60), box(60, 25, 90, 60)])
def test_neighboring_house_is_excluded(footprint):
    assert list_buildings([footprint]) == []


def test_house_drawn_slightly_over_the_line_keeps_its_shape():
    footprint = box(-2, 25, 30, 60)
    assert list_buildings([footprint]) == [("house", footprint)]


def test_row_building_is_clipped_to_the_lot():
    assert list_buildings([box(-100, 25, 150, 60)]) == [("house", box(0, 25, 50, 60))]


def test_repeated_footprint_is_one_building():
    assert list_buildings([HOUSE, HOUSE]) == [("house", HOUSE)]


def test_footprints_past_500_rings_are_ignored():
    distant_parts = MultiPolygon([box(x, 500, x + 5, 505) for x in range(0, 4990, 10)])
    assert list_buildings([HOUSE, distant_parts, GARAGE]) == [("house", HOUSE)]
