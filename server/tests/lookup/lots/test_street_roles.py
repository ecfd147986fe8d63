import pytest
from shapely import MultiPolygon, Polygon, affinity, box

from cornerpost.lookup.lots import describe_lot
from tests.lookup.lots.blocks import (
    CORNER_BLOCK,
    INTERIOR_BLOCK,
    INTERIOR_ROLES,
    LOT,
    MAIN_STREET,
    OPPOSITE_ROW,
    create_address,
    create_record,
    create_row,
    create_street,
    describe_shape,
    find_lot_line,
    list_roles,
    project_polygon,
)

ALLEY_ROLES = ["front", "side_rear", "alley", "side_rear"]
MAIN = create_street("Main St", (-900, -30), (900, -30))
# A gap of 20 ft runs behind the lot, from y = 120 to y = 140.
NARROW_GAP_BLOCK = MAIN_STREET | create_row("ELM", 95, -150, 140, 7)

REAR_LOT = box(0, 70, 50, 120)
REAR_LOT_BLOCK = INTERIOR_BLOCK | {"100A MAIN": box(0, 0, 50, 70)}


def describe_line(neighbors, streets, x, y):
    line = find_lot_line(describe_shape(LOT, neighbors, streets=streets), x, y)
    return line.role, line.street_name


def test_interior_lot_has_one_front():
    assert list_roles(describe_shape(LOT, INTERIOR_BLOCK, streets=[MAIN])) == INTERIOR_ROLES


@pytest.mark.parametrize("x", [60, 80, 100])
def test_side_street_is_named_by_its_centerline(x):
    streets = [MAIN, create_street("OAK AVE", (x, -300), (x, 300))]
    assert describe_line(CORNER_BLOCK, streets, 50, 60) == ("street_side", "Oak Ave")


@pytest.mark.parametrize("y", [110, 130, 150])
def test_narrow_gap_with_a_named_street_is_a_street_side(y):
    streets = [MAIN, create_street("Elm Pl", (-300, y), (300, y))]
    assert describe_line(NARROW_GAP_BLOCK, streets, 25, 120) == ("street_side", "Elm Pl")


@pytest.mark.parametrize(
    "streets",
    [
        [],
        [create_street(None, (-300, 130), (300, 130))],
        [create_street("Cat Aly", (-300, 130), (300, 130), is_alley=True)],
    ],
    ids=["no centerline", "unnamed centerline", "named alley"],
)
def test_narrow_gap_without_a_named_street_is_an_alley(streets):
    assert describe_line(NARROW_GAP_BLOCK, [MAIN, *streets], 25, 120) == ("alley", None)


def test_rear_that_faces_an_alley_junction_is_an_alley():
    rear_lots = create_row("ELM", 95, -140, 140, 3) | create_row("ELM", 101, 40, 140, 3)
    assert list_roles(describe_shape(LOT, MAIN_STREET | rear_lots, streets=[MAIN])) == ALLEY_ROLES


def test_lot_part_across_an_alley_bounds_the_alley():
    shape = MultiPolygon([LOT, box(0, 140, 50, 200)])
    assert list_roles(describe_shape(shape, MAIN_STREET, streets=[MAIN])) == ALLEY_ROLES


def test_street_beyond_a_narrow_neighbor_is_not_a_street_side():
    neighbors = CORNER_BLOCK | {"102 MAIN": box(50, 0, 70, 120)}
    streets = [MAIN, create_street("Oak Ave", (70, -300), (70, 300))]
    assert describe_line(neighbors, streets, 50, 60) == ("side_rear", None)


def test_lots_that_extend_to_the_centerline_have_a_front():
    touching_row = {key: affinity.translate(shape, 0, 60) for key, shape in OPPOSITE_ROW.items()}
    streets = [create_street("Main St", (-300, 8), (300, 8))]
    lot = describe_shape(LOT, INTERIOR_BLOCK | touching_row, streets=streets)
    assert list_roles(lot) == INTERIOR_ROLES


def test_side_street_drawn_as_a_parcel_is_a_street_side():
    neighbors = CORNER_BLOCK | {"RIGHT OF WAY": box(50, -400, 110, 400)}
    streets = [MAIN, create_street("Oak Ave", (80, -300), (80, 300))]
    assert describe_line(neighbors, streets, 50, 60) == ("street_side", "Oak Ave")


def test_street_that_ends_at_the_lot_gives_its_front():
    streets = [create_street("Main St", (25, -300), (25, -40))]
    assert list_roles(describe_shape(LOT, INTERIOR_BLOCK, streets=streets)) == INTERIOR_ROLES


def test_opening_that_faces_away_from_a_dead_end_is_not_the_front():
    shape = box(0, 0, 50, 60)
    neighbors = INTERIOR_BLOCK | {"1 OAK": box(-150, -120, 200, 0), "2 OAK": box(0, 60, 35, 120)}
    streets = [create_street("Main St", (25, -300), (25, 10))]
    assert "front" not in list_roles(describe_shape(shape, neighbors, streets=streets))


def test_side_on_a_turnaround_is_part_of_the_front():
    shape = LOT - box(25, 0, 50, 25)
    streets = [create_street("Main St", (-300, -30), (300, -30))]
    lot = describe_shape(shape, INTERIOR_BLOCK, streets=streets)
    assert {find_lot_line(lot, *point).role for point in [(12, 0), (25, 12), (37, 25)]} == {"front"}


def test_only_street_is_the_front_whatever_its_name():
    streets = [create_street("State Hwy 9", (-300, -30), (300, -30))]
    assert describe_line(INTERIOR_BLOCK, streets, 25, 0) == ("front", "State Hwy 9")


def test_name_of_nearby_addresses_is_preferred_to_a_route_number():
    names = ["State Hwy 9", "Elm St"]
    streets = [MAIN, *(create_street(name, (-300, 130), (300, 130)) for name in names)]
    assert describe_line(NARROW_GAP_BLOCK, streets, 25, 120) == ("street_side", "Elm St")


def test_open_land_with_no_street_is_a_rear():
    assert describe_line(MAIN_STREET, [MAIN], 25, 120) == ("side_rear", None)


def test_railway_between_the_rears_of_two_rows_is_a_rear():
    neighbors = MAIN_STREET | create_row("ELM", 95, -150, 180, 7)
    streets = [MAIN, create_street("Elm St", (-300, 315), (300, 315))]
    assert describe_line(neighbors, streets, 25, 120) == ("side_rear", None)


def test_wide_gap_with_house_numbers_of_an_unmapped_street_is_unknown():
    neighbors = MAIN_STREET | create_row("ELM", 95, -150, 180, 7)
    assert describe_line(neighbors, [MAIN], 25, 120) == ("unknown", None)


def test_wide_gap_with_a_centerline_along_part_of_the_side_is_unknown():
    streets = [MAIN, create_street("Oak Ave", (80, -300), (80, 10))]
    assert describe_line(CORNER_BLOCK, streets, 50, 60) == ("unknown", None)


def test_unnamed_street_in_a_wide_gap_is_a_street_side():
    streets = [MAIN, create_street(None, (80, -300), (80, 300))]
    assert describe_line(CORNER_BLOCK, streets, 50, 60) == ("street_side", None)


def test_centerlines_are_clipped_around_the_lot():
    distant_street = create_street("Far St", (-900, 800), (900, 800))
    [street] = describe_shape(LOT, INTERIOR_BLOCK, streets=[MAIN, distant_street]).streets
    bounds = project_polygon(street.path * 2).bounds
    assert bounds == pytest.approx((-200, -30, 250, -30), abs=0.1)


@pytest.mark.parametrize(
    "street",
    [MAIN, create_street("Main St", (25, -300), (25, 75))],
    ids=["beyond a neighbor", "ending on a neighbor"],
)
def test_landlocked_lot_has_no_front(street):
    lot = describe_shape(REAR_LOT, REAR_LOT_BLOCK, streets=[street])
    assert list_roles(lot) == ["side_rear"] * 4


@pytest.mark.parametrize(
    ("streets", "expected_role"),
    [([MAIN], "side_rear"), ([], "unknown")],
    ids=["mapped street", "unmapped street"],
)
def test_railway_behind_a_landlocked_lot_is_not_its_front(streets, expected_role):
    neighbors = MAIN_STREET | {
        "100A MAIN": box(0, 0, 50, 70),
        "RAIL YARD": box(-150, 190, 200, 300),
    }
    lot = describe_shape(REAR_LOT, neighbors, streets=streets)
    assert list_roles(lot) == ["side_rear", "side_rear", expected_role, "side_rear"]


def test_landlocked_lot_without_neighbors_has_no_front():
    lot = describe_lot(create_record("100 MAIN", REAR_LOT), create_address(), [], [], [MAIN])
    assert list_roles(lot) == ["unknown"] * 4


@pytest.mark.parametrize(
    ("y", "expected_role"),
    [(100, "street_side"), (130, "street_side"), (140, "unknown"), (150, "side_rear")],
)
def test_private_way_is_a_street_side_only_near_the_lot_line(y, expected_role):
    streets = [MAIN, create_street("Elm Pl", (-300, y), (300, y))]
    assert describe_line(INTERIOR_BLOCK, streets, 25, 120)[0] == expected_role


def test_private_way_inside_a_narrow_lot_is_a_street_side_on_the_nearer_side_only():
    shape, neighbors = box(0, 0, 35, 120), INTERIOR_BLOCK | {"102 MAIN": box(35, 0, 100, 120)}
    streets = [MAIN, create_street("Oak Pl", (22, -30), (22, 120))]
    lot = describe_shape(shape, neighbors, streets=streets)
    assert list_roles(lot) == ["front", "street_side", "side_rear", "unknown"]


def test_street_that_ends_across_from_a_shallow_lot_is_not_a_street_side():
    shape, neighbors = box(0, 0, 50, 25), INTERIOR_BLOCK | {"100R MAIN": box(0, 25, 50, 120)}
    streets = [MAIN, create_street("Oak Ave", (50, -300), (50, 5))]
    assert list_roles(describe_shape(shape, neighbors, streets=streets)) == INTERIOR_ROLES


def test_rounded_obtuse_corner_separates_the_front_from_the_street_side():
    shape = Polygon([(0, 0), (50, 0), (58, 4), (110, 66), (110, 120), (0, 120)])
    streets = [MAIN, create_street("Oak Ave", (65, -30), (200, 131))]
    lot = describe_shape(shape, OPPOSITE_ROW, streets=streets)
    assert (find_lot_line(lot, 25, 0).role, find_lot_line(lot, 84, 35).role) == (
        "front",
        "street_side",
    )


def test_narrow_strip_to_the_street_is_the_whole_front():
    front_lot = box(4, 0, 50, 60)
    lot = describe_shape(LOT - front_lot, INTERIOR_BLOCK | {"100A MAIN": front_lot}, streets=[MAIN])
    assert (find_lot_line(lot, 2, 0).role, find_lot_line(lot, 0, 60).role) == ("front", "side_rear")


def test_house_numbers_give_the_front_when_its_street_is_not_mapped():
    assert list_roles(describe_shape(LOT, NARROW_GAP_BLOCK, streets=[])) == ALLEY_ROLES
