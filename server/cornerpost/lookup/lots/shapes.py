"""Conversion between ArcGIS rings and valid polygons in a local plane."""

import shapely
from shapely import Geometry, LinearRing, Polygon

from cornerpost.lookup.lots.models import LatLon
from cornerpost.lookup.lots.projection import FloatArray, LocalPlane
from cornerpost.upstream.models import Rings

_MIN_AREA_SQUARE_FEET = 1.0
# Rounding coordinates to 7 decimals opens gaps of up to 0.05 ft between touching parts.
_TOUCH_TOLERANCE_FEET = 0.1
_OUTLINE_TOLERANCE_FEET = 0.25


def build_polygons(rings: Rings, plane: LocalPlane) -> list[Polygon]:
    """Return the valid parts of `rings`, largest first. Degenerate rings give no part."""
    outlines = [shapely.polygons(plane.project_positions(ring)) for ring in rings if len(ring) > 2]
    if len(outlines) == 1:
        return list_polygons(_repair_polygon(outlines[0]))
    return list_polygons(_combine_outlines(outlines))


def list_polygons(geometry: Geometry) -> list[Polygon]:
    """Return the parts of `geometry` that have an area, largest first."""
    parts = [geometry] if isinstance(geometry, Polygon) else shapely.get_parts(geometry)
    polygons = [part for part in parts if part.area >= _MIN_AREA_SQUARE_FEET]
    return sorted(polygons, key=shapely.area, reverse=True)


def extract_vertices(ring: LinearRing) -> FloatArray:
    """Return the vertices of `ring`: open, counterclockwise and without consecutive repeats."""
    closed = shapely.get_coordinates(ring)[:: 1 if ring.is_ccw else -1]
    is_distinct = (closed[1:] != closed[:-1]).any(axis=1)
    vertices: FloatArray = closed[:-1][is_distinct]
    return vertices


def unproject_outline(polygon: Polygon, plane: LocalPlane) -> list[LatLon]:
    """Return the simplified exterior of `polygon`, for display."""
    simplified = shapely.simplify(polygon.exterior, _OUTLINE_TOLERANCE_FEET)
    return plane.unproject_points(extract_vertices(simplified))


def _repair_polygon(polygon: Polygon) -> Geometry:
    if polygon.is_valid:
        return polygon
    return shapely.make_valid(polygon, method="structure", keep_collapsed=False)


def _combine_outlines(outlines: list[Polygon]) -> Geometry:
    """Subtract enclosed rings that are wound against the largest ring, and add the others."""
    regions = [(_repair_polygon(outline), outline.exterior.is_ccw) for outline in outlines]
    regions.sort(key=lambda entry: entry[0].area, reverse=True)
    combined = Polygon()
    for region, is_counterclockwise in regions:
        is_reversed = is_counterclockwise != regions[0][1]
        is_hole = is_reversed and combined.contains(region.representative_point())
        combined = combined.difference(region) if is_hole else combined.union(region)
    dilated = combined.buffer(_TOUCH_TOLERANCE_FEET, join_style="mitre")
    eroded = dilated.buffer(-_TOUCH_TOLERANCE_FEET, join_style="mitre")
    return _repair_polygon(eroded.simplify(_TOUCH_TOLERANCE_FEET / 2))
