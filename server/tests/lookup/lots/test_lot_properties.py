from hypothesis import given, settings
from hypothesis import strategies as st
from shapely import Point, affinity

from cornerpost.lookup.lots import describe_lot, select_parcel
from cornerpost.upstream.models import ParcelRecord
from tests.lookup.lots.blocks import (
    CORNER_BLOCK,
    LOT,
    create_address,
    create_record,
    create_street,
    describe_shape,
    find_lot_line,
    project_polygon,
)

STREETS = [create_street("Main St", (-300, -30), (300, -30))]
NEARBY_RECORDS = [create_record(*entry) for entry in CORNER_BLOCK.items()]


def describe_rings(rings):
    """Return None if `rings` have no area."""
    parcel = select_parcel([ParcelRecord("1", "100 MAIN", rings)], create_address())
    return parcel and describe_lot(parcel, create_address(), NEARBY_RECORDS, [rings], STREETS)


positions = st.builds(
    lambda x, y: [-82.93 + x * 1e-5, 42.38 + y * 1e-5], st.integers(-40, 40), st.integers(-40, 40)
)
lots = (
    st.lists(st.lists(positions, max_size=10), max_size=3)
    .map(describe_rings)
    .filter(lambda lot: lot is not None)
)


@given(lots)
def test_any_lot_is_counterclockwise(lot):
    assert project_polygon(lot.polygon).exterior.is_ccw


@given(lots)
def test_lot_lines_cover_each_edge_once(lot):
    starts = [line.start_index for line in lot.lot_lines]
    assert len(starts) > 1
    assert starts == sorted(set(starts))
    assert [line.end_index for line in lot.lot_lines] == starts[1:] + starts[:1]


@settings(max_examples=25)
@given(st.floats(0, 360))
def test_rotating_the_block_changes_no_role(degrees):
    def rotate_shape(shape):
        return affinity.rotate(shape, degrees, origin=(25, -30))

    neighbors = {address: rotate_shape(shape) for address, shape in CORNER_BLOCK.items()}
    lot = describe_shape(rotate_shape(LOT), neighbors)
    midpoints = [rotate_shape(Point(point)) for point in [(25, 0), (50, 60), (25, 120), (0, 60)]]
    roles = [find_lot_line(lot, point.x, point.y).role for point in midpoints]
    assert roles == ["front", "street_side", "side_rear", "side_rear"]
