"""Synthetic lots, laid out in feet. Main St runs east and west, from y = -60 to y = 0."""

import numpy as np
import shapely
from shapely import box

from cornerpost.lookup.lots import GeocodedAddress, describe_lot
from cornerpost.lookup.lots.projection import LocalPlane
from cornerpost.upstream.models import ParcelRecord, StreetRecord

PLANE = LocalPlane(42.38, -82.93)
LOT = box(0, 0, 50, 120)
INTERIOR_ROLES = ["front", "side_rear", "side_rear", "side_rear"]


def create_rings(shape):
    parts = shapely.get_parts(shapely.orient_polygons(shape, exterior_cw=True))
    return [
        [[lon, lat] for lat, lon in PLANE.unproject_points(shapely.get_coordinates(ring))]
        for ring in shapely.get_rings(parts)
    ]


def create_record(site_address, shape, parcel_id="1"):
    return ParcelRecord(parcel_id, site_address, create_rings(shape))


def create_street(name, *points, is_alley=False):
    path = [[lon, lat] for lat, lon in PLANE.unproject_points(np.array(points))]
    return StreetRecord(name, is_alley, [path])


def create_address(point=(25, -30)):
    [(lat, lon)] = PLANE.unproject_points(np.array([point]))
    return GeocodedAddress("100 Main St", "100 MAIN ST, DETROIT, MI, 48216", lat, lon)


def create_row(street, first_number, x, y, count):
    """Return `count` lots of 50 by 120 ft, from (`x`, `y`) eastward, by site address."""
    return {
        f"{first_number + 2 * index} {street}": box(x + 50 * index, y, x + 50 * index + 50, y + 120)
        for index in range(count)
    }


def describe_shape(shape, neighbors, footprints=(), point=(25, -30), streets=None):
    """Describe `shape` as 100 Main St, among `neighbors` keyed by site address."""
    parcel = create_record("100 MAIN", shape)
    records = [create_record(*entry) for entry in {**neighbors, "100 MAIN": shape}.items()]
    footprint_rings = list(map(create_rings, footprints))
    return describe_lot(parcel, create_address(point), records, footprint_rings, streets)


def project_polygon(polygon):
    return shapely.Polygon(PLANE.project_positions((lon, lat) for lat, lon in polygon))


def find_lot_line(lot, x, y):
    """Return the lot line nearest to (`x`, `y`)."""
    vertices = project_polygon(lot.polygon).exterior.coords[:-1]

    def measure_distance(line):
        edge_count = (line.end_index - line.start_index) % len(vertices)
        points = (vertices * 2)[line.start_index : line.start_index + edge_count + 1]
        return shapely.LineString(points).distance(shapely.Point(x, y))

    return min(lot.lot_lines, key=measure_distance)


def list_roles(lot):
    """Return the roles counterclockwise from the lot line on Main St."""
    index = lot.lot_lines.index(find_lot_line(lot, 25, -1))
    return [line.role for line in lot.lot_lines[index:] + lot.lot_lines[:index]]


OPPOSITE_ROW = create_row("MAIN", 95, -150, -180, 7)
MAIN_STREET = OPPOSITE_ROW | create_row("MAIN", 94, -150, 0, 7)
INTERIOR_BLOCK = MAIN_STREET | create_row("ELM", 95, -175, 120, 8)
# A side street runs north and south, from x = 50 to x = 110.
CORNER_BLOCK = {
    **create_row("MAIN", 94, -150, 0, 4),
    **create_row("MAIN", 200, 110, 0, 2),
    **create_row("MAIN", 95, -150, -180, 4),
    **create_row("MAIN", 201, 110, -180, 2),
    **create_row("ELM", 95, -150, 120, 4),
    **create_row("ELM", 201, 110, 120, 2),
}
