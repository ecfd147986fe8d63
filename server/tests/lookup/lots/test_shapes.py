import numpy as np
import pytest
from shapely import MultiPolygon, Polygon, box

from cornerpost.lookup.lots import compute_parcel_envelope, compute_point_envelope
from cornerpost.lookup.lots.projection import LocalPlane
from cornerpost.lookup.lots.shapes import MAX_RING_COUNT, MAX_SOURCE_VERTEX_COUNT, build_polygons
from tests.lookup.lots.blocks import (
    LOT,
    PLANE,
    create_record,
    create_rings,
    describe_shape,
    project_polygon,
)

HOLE = box(10, 10, 30, 30)
OUTER_RING, HOLE_RING = create_rings(LOT - HOLE)


def list_areas(rings):
    return [round(polygon.area, -1) for polygon in build_polygons(rings, PLANE)]


@pytest.mark.parametrize(
    "rings",
    [
        [OUTER_RING[::-1]],
        [OUTER_RING[:-1]],
        [[[*position, 180.0] for position in OUTER_RING]],
        [OUTER_RING, OUTER_RING],
        [[], OUTER_RING[:2], OUTER_RING[:1] * 4, OUTER_RING],
    ],
    ids=["reversed", "unclosed", "elevation", "repeated", "degenerate extras"],
)
def test_irregular_rings_give_the_same_polygon(rings):
    assert list_areas(rings) == [6000]


def test_hole_listed_first_is_subtracted():
    assert list_areas([HOLE_RING, OUTER_RING]) == [5600]


def test_self_intersecting_ring_is_repaired():
    assert list_areas(create_rings(Polygon([(0, 0), (40, 40), (40, 0), (0, 40)]))) == [400, 400]


def test_lot_reports_its_holes():
    [hole] = describe_shape(LOT - HOLE, {}).holes
    assert project_polygon(hole).bounds == pytest.approx(HOLE.bounds, abs=0.05)


def test_largest_part_is_the_main_polygon():
    lot = describe_shape(MultiPolygon([box(0, 140, 50, 160), LOT]), {})
    areas = [project_polygon(ring).area for ring in (lot.polygon, *lot.other_parts)]
    assert areas == pytest.approx([6000, 1000], rel=0.005)


def test_repeated_vertices_are_removed():
    shape = Polygon([(0, 0), (0, 0), (50, 0), (50, 120), (50, 120), (0, 120)])
    assert len(describe_shape(shape, {}).polygon) == 4


def test_plane_scale_equals_the_wgs84_degree_lengths_at_45_north():
    meters_per_degree = LocalPlane(45, -93).feet_per_degree * 0.3048
    assert meters_per_degree == pytest.approx([78_847, 111_132], abs=1)


def test_point_envelope_extends_by_its_radius():
    envelope = compute_point_envelope(42.38, -82.93, 30.48)
    corners = PLANE.project_positions([envelope[:2], envelope[2:]])
    assert corners.ravel() == pytest.approx([-100, -100, 100, 100])


def test_parcel_envelope_extends_by_its_margin():
    envelope = compute_parcel_envelope(create_record(None, LOT), 10)
    corners = PLANE.project_positions([envelope[:2], envelope[2:]])
    assert corners.ravel() == pytest.approx([-10, -10, 60, 130], abs=0.05)


def create_shoreline_lot(vertex_count):
    x = np.linspace(200, 0, vertex_count)
    y = 300 + 12 * np.sin(x / 5) + 4 * np.sin(x * 0.9)
    return Polygon([(0, 0), (200, 0), *zip(x, y, strict=True)])


def test_shoreline_is_one_lot_line():
    assert len(describe_shape(create_shoreline_lot(1500), {}).lot_lines) == 4


def test_long_outline_is_simplified_within_the_tolerance():
    shape = create_shoreline_lot(1500)
    [polygon] = build_polygons(create_rings(shape), PLANE)
    assert len(polygon.exterior.coords) <= 150
    assert polygon.hausdorff_distance(shape) <= 2


def test_only_the_largest_rings_are_kept():
    islands = [box(100 + 10 * index, 0, 105 + 10 * index, 5) for index in range(1000)]
    areas = list_areas(create_rings(MultiPolygon([*islands, LOT])))
    assert (len(areas), areas[0]) == (MAX_RING_COUNT, 6000)


@pytest.mark.parametrize("vertex_count", [100, 2000, MAX_SOURCE_VERTEX_COUNT + 1])
def test_shape_past_a_limit_has_no_polygon(vertex_count):
    points = np.random.default_rng(1).uniform(0, 500, (vertex_count, 2))
    assert list_areas(create_rings(Polygon(points))) == []
