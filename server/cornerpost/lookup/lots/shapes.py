"""Conversion between ArcGIS rings and valid polygons in a local plane."""

import heapq
from collections.abc import Sequence
from itertools import accumulate

import numpy as np
import shapely
from shapely import Geometry, LinearRing, Polygon

from cornerpost.lookup.lots.models import LatLon
from cornerpost.lookup.lots.projection import FloatArray, LocalPlane
from cornerpost.upstream.models import Rings

_MIN_AREA_SQUARE_FEET = 1.0
# Rounding coordinates to 7 decimals opens gaps of up to 0.05 ft between touching parts.
_TOUCH_TOLERANCE_FEET = 0.1
_OUTLINE_TOLERANCE_FEET = 0.25
# A ring is simplified at the first of these tolerances that leaves it few enough vertices.
_RING_TOLERANCES_FEET = (0.1, 0.25, 0.5, 1.0, 2.0)
_PREFERRED_RING_VERTEX_COUNT = 150
# Repair and overlay take time and memory in proportion to these counts, or to their square.
MAX_RING_COUNT = 20
MAX_SOURCE_VERTEX_COUNT = 20_000
MAX_VERTEX_COUNT = 1_000
MAX_CROSSING_COUNT = 100


def build_polygons(rings: Rings, plane: LocalPlane) -> list[Polygon]:
    """Return the valid, simplified parts of `rings`, largest first.

    Degenerate rings give no part, and neither does a shape that exceeds a limit.
    """
    selected = _select_rings(rings, plane)
    if sum(map(len, selected)) > MAX_SOURCE_VERTEX_COUNT:
        return []
    outlines = [outline for outline in map(_simplify_ring, selected) if not outline.is_empty]
    if not outlines or shapely.get_num_coordinates(outlines).sum() > MAX_VERTEX_COUNT:
        return []
    if len(outlines) == 1 and outlines[0].is_valid:
        return list_polygons(outlines[0])
    if _has_too_many_crossings(outlines):
        return []
    if len(outlines) == 1:
        return list_polygons(_repair_polygon(outlines[0]))
    return list_polygons(_combine_outlines(outlines))


def _select_rings(rings: Rings, plane: LocalPlane) -> list[FloatArray]:
    """Project the MAX_RING_COUNT rings with the largest bounding boxes."""

    def measure_extent(ring: Sequence[Sequence[float]]) -> float:
        longitudes, latitudes, *_ = zip(*ring, strict=False)
        return float((max(longitudes) - min(longitudes)) * (max(latitudes) - min(latitudes)))

    selected = [ring for ring in rings if len(ring) > 2]
    if len(selected) > MAX_RING_COUNT:
        selected = heapq.nlargest(MAX_RING_COUNT, selected, key=measure_extent)
    return [plane.project_positions(ring) for ring in selected]


def _simplify_ring(vertices: FloatArray) -> Polygon:
    """Return the polygon of `vertices`, which can be invalid, without redundant vertices."""
    for tolerance in _RING_TOLERANCES_FEET:
        ring = shapely.simplify(shapely.linearrings(vertices), tolerance, preserve_topology=False)
        simplified = shapely.get_coordinates(ring)
        if len(simplified) <= _PREFERRED_RING_VERTEX_COUNT:
            break
    return shapely.polygons(simplified) if len(simplified) > 3 else Polygon()


def _has_too_many_crossings(outlines: list[Polygon]) -> bool:
    rings = [shapely.get_coordinates(outline) for outline in outlines]
    edges = shapely.linestrings(np.concatenate(list(map(list_edges, rings))))
    tree = shapely.STRtree(edges)
    # Each crossing is counted for both of its edges.
    counts = accumulate(len(tree.query(edge, "crosses")) for edge in edges)
    return any(count > 2 * MAX_CROSSING_COUNT for count in counts)


def list_edges(path: FloatArray) -> FloatArray:
    """Return the start and the end of each edge of `path`, as an (n, 2, 2) array."""
    return np.stack([path[:-1], path[1:]], axis=1)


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
