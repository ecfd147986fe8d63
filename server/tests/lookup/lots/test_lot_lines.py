"""Lot lines when the street centerlines did not load."""

import pytest
from shapely import Point, Polygon, affinity, box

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
    describe_shape,
    find_lot_line,
    list_roles,
)

CORNER_ROLES = ["front", "street_side", "side_rear", "side_rear"]
NARROW_GAP_ROLES = ["front", "side_rear", "unknown", "side_rear"]

WEDGE = Polygon([(25, -50), (135, 120), (-85, 120)]) - Point(25, -50).buffer(50)
CUL_DE_SAC = {
    f"{number} MAIN": affinity.rotate(WEDGE, degrees, origin=(25, -50))
    for number, degrees in [(96, 131.6), (98, 65.8), (99, -65.8), (97, -131.6)]
}


def test_interior_lot_has_one_front():
    assert list_roles(describe_shape(LOT, INTERIOR_BLOCK)) == INTERIOR_ROLES


def test_front_has_the_street_type_that_the_layer_omits():
    assert find_lot_line(describe_shape(LOT, INTERIOR_BLOCK), 25, 0).street_name == "Main St"


def test_chosen_lot_with_another_address_fronts_its_own_street():
    records = [create_record(*entry) for entry in CORNER_BLOCK.items()]
    parcel = create_record("101 ELM", CORNER_BLOCK["101 ELM"])
    line = find_lot_line(describe_lot(parcel, create_address(), records, [], None), 25, 240)
    assert (line.role, line.street_name) == ("front", "Elm")


def test_lot_line_lists_every_adjoining_address():
    rear = find_lot_line(describe_shape(LOT, INTERIOR_BLOCK), 25, 120)
    assert rear.adjoining_addresses == ["103 Elm", "101 Elm"]


def test_neighbors_are_the_adjoining_lots():
    addresses = [entry.site_address for entry in describe_shape(LOT, INTERIOR_BLOCK).neighbors]
    assert sorted(addresses) == ["101 Elm", "102 Main", "103 Elm", "98 Main"]


@pytest.mark.parametrize("point", [(25, -30), (400, -30), (80, 60)])
def test_corner_lot_fronts_its_own_street_wherever_the_point_falls(point):
    assert list_roles(describe_shape(LOT, CORNER_BLOCK, point=point)) == CORNER_ROLES


@pytest.mark.parametrize(("point", "front_point"), [((400, -30), (25, 0)), ((80, 400), (50, 60))])
def test_geocoded_point_chooses_the_front_when_neighbors_are_unnumbered(point, front_point):
    neighbors = {f"LOT {index}": shape for index, shape in enumerate(CORNER_BLOCK.values())}
    assert find_lot_line(describe_shape(LOT, neighbors, point=point), *front_point).role == "front"


def test_side_street_is_named_by_a_mid_block_lot():
    neighbors = CORNER_BLOCK | {"101 ELM": box(0, 170, 50, 240), "7 OAK AVE": box(0, 120, 50, 170)}
    assert find_lot_line(describe_shape(LOT, neighbors), 50, 60).street_name == "Oak Ave"


def test_side_street_is_not_named_after_the_next_cross_street():
    assert find_lot_line(describe_shape(LOT, CORNER_BLOCK), 50, 60).street_name is None


@pytest.mark.parametrize(
    "shape",
    [
        (LOT - box(30, 0, 50, 20)) | Point(30, 20).buffer(20),
        Polygon([(0, 0), (35, 0), (50, 15), (50, 120), (0, 120)]),
        LOT.segmentize(0.7),
    ],
    ids=["rounded", "chamfered", "densified"],
)
def test_corner_lot_has_four_lot_lines(shape):
    assert list_roles(describe_shape(shape, CORNER_BLOCK)) == CORNER_ROLES


def test_short_jog_does_not_split_a_lot_line():
    assert list_roles(describe_shape(LOT - box(48, 60, 50, 120), INTERIOR_BLOCK)) == INTERIOR_ROLES


def test_cul_de_sac_arc_is_one_front():
    neighbors = CUL_DE_SAC | {"101 ELM": box(-85, 120, 135, 240)}
    assert list_roles(describe_shape(WEDGE, neighbors)) == INTERIOR_ROLES


def test_cul_de_sac_lot_does_not_front_the_open_land_behind_it():
    lot = describe_shape(WEDGE, CUL_DE_SAC, point=(25, -300))
    assert list_roles(lot) == ["front", "side_rear", "unknown", "side_rear"]


def test_bend_in_the_street_is_not_a_corner():
    shape = Polygon([(0, 0), (26, 0), (50, 20), (50, 120), (0, 120)])
    lot = describe_shape(shape, INTERIOR_BLOCK | create_row("MAIN", 102, 50, 20, 3))
    assert list_roles(lot) == ["front", *INTERIOR_ROLES]


def test_unnumbered_lot_around_the_geocoded_point_is_not_a_street():
    neighbors = {key.replace("102 ", ""): shape for key, shape in INTERIOR_BLOCK.items()}
    assert list_roles(describe_shape(LOT, neighbors, point=(75, 5))) == INTERIOR_ROLES


def test_flag_lot_fronts_at_the_end_of_its_driveway():
    front_lot = box(0, 0, 35, 60)
    lot = describe_shape(LOT - front_lot, INTERIOR_BLOCK | {"100A MAIN": front_lot})
    assert [line for line in lot.lot_lines if line.role != "side_rear"] == [
        find_lot_line(lot, 42, 0)
    ]
    assert find_lot_line(lot, 42, 0).role == "front"


def test_narrow_gap_is_unknown():
    neighbors = MAIN_STREET | create_row("ELM", 95, -150, 140, 7)
    assert list_roles(describe_shape(LOT, neighbors)) == NARROW_GAP_ROLES


def test_narrow_street_with_facing_lots_is_the_front():
    neighbors = INTERIOR_BLOCK | create_row("MAIN", 95, -150, -150, 7)
    assert list_roles(describe_shape(LOT, neighbors)) == INTERIOR_ROLES


def test_through_lot_has_a_named_street_behind_it():
    lot = describe_shape(LOT, MAIN_STREET | create_row("ELM", 94, -150, 180, 7))
    rear = find_lot_line(lot, 25, 120)
    assert (rear.role, rear.street_name) == ("street_side", "Elm")


def test_open_land_behind_the_lot_is_unknown():
    assert find_lot_line(describe_shape(LOT, MAIN_STREET), 25, 120).role == "unknown"


def test_lot_missing_from_the_layer_is_not_a_street():
    neighbors = {key: shape for key, shape in INTERIOR_BLOCK.items() if key != "102 MAIN"}
    assert find_lot_line(describe_shape(LOT, neighbors), 50, 60).role == "unknown"


@pytest.mark.parametrize(
    "extra_rows",
    [
        {"RIGHT OF WAY": box(-500, -60, 500, 0)},
        {"100 MAIN 2": LOT},
        {"102 MAIN": box(48, 0, 100, 120)},
    ],
    ids=["street parcel", "stacked row", "overlapping neighbor"],
)
def test_layer_artifacts_do_not_change_roles(extra_rows):
    assert list_roles(describe_shape(LOT, INTERIOR_BLOCK | extra_rows)) == INTERIOR_ROLES


def test_roles_are_unknown_without_neighbors():
    assert list_roles(describe_shape(LOT, {})) == ["unknown"] * 4


def test_roles_are_unknown_when_lots_extend_to_the_street_centerline():
    touching_row = {key: affinity.translate(shape, 0, 60) for key, shape in OPPOSITE_ROW.items()}
    assert list_roles(describe_shape(LOT, INTERIOR_BLOCK | touching_row)) == ["unknown"] * 4


def test_lot_without_corners_has_two_lot_lines():
    assert len(describe_shape(Point(0, 0).buffer(400, quad_segs=125), {}).lot_lines) == 2
