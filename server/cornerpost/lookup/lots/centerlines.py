"""Street centerlines around a lot: clipping for display, and the streets that a side faces."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely

from cornerpost.lookup.addresses import Street, format_words, parse_street_name
from cornerpost.lookup.lots.models import LatLon, StreetCenterline
from cornerpost.lookup.lots.projection import FloatArray, LocalPlane
from cornerpost.lookup.lots.shapes import list_edges
from cornerpost.upstream.models import StreetRecord

# The distance by which a centerline can be out of register with the parcels.
POSITION_ERROR_FEET = 25.0

_CLIP_MARGIN_FEET = 200.0
_PATH_TOLERANCE_FEET = 1.0
_MAX_CENTERLINE_COUNT = 60
_MAX_PATH_VERTEX_COUNT = 100
_MAX_ROAD_EDGE_COUNT = 100
_MAX_PARALLEL_SINE = math.sin(math.radians(40))


def clip_centerlines(
    records: Sequence[StreetRecord], outlines: Sequence[Sequence[LatLon]]
) -> list[StreetCenterline]:
    """Return the simplified parts of `records` around `outlines`, nearest first."""
    plane = LocalPlane(*outlines[0][0])
    points = plane.project_positions((lon, lat) for outline in outlines for lat, lon in outline)
    bounds = [*points.min(axis=0) - _CLIP_MARGIN_FEET, *points.max(axis=0) + _CLIP_MARGIN_FEET]
    paths_by_street: dict[tuple[str | None, bool], list[shapely.LineString]] = {}
    for record in records:
        paths_by_street.setdefault((record.name, record.is_alley), []).extend(
            shapely.linestrings(plane.project_positions(path))
            for path in record.paths
            if len(path) > 1
        )
    parts = [
        (name, is_alley, part)
        for (name, is_alley), paths in paths_by_street.items()
        if not (clipped := shapely.clip_by_rect(shapely.MultiLineString(paths), *bounds)).is_empty
        for part in shapely.get_parts(shapely.line_merge(clipped))
    ]
    area = shapely.multipoints(points).convex_hull
    parts.sort(key=lambda entry: area.distance(entry[2]))
    return [
        StreetCenterline(
            format_words(name) if name else None,
            "alley" if is_alley else "street",
            plane.unproject_points(_simplify_path(part)),
        )
        for name, is_alley, part in parts[:_MAX_CENTERLINE_COUNT]
    ]


def _simplify_path(path: shapely.LineString) -> FloatArray:
    vertices: FloatArray = shapely.get_coordinates(
        shapely.simplify(path, _PATH_TOLERANCE_FEET, preserve_topology=False)
    )
    vertex_count = min(len(vertices), _MAX_PATH_VERTEX_COUNT)
    return vertices[np.linspace(0, len(vertices) - 1, vertex_count).round().astype(np.intp)]


@dataclass(frozen=True, eq=False)
class Road:
    """All the centerlines of one name and kind, in a local plane."""

    street: Street | None
    is_alley: bool
    lines: shapely.MultiLineString
    # The start and the end of each edge, as an (n, 2, 2) array.
    edges: FloatArray

    def measure_offsets(
        self, points: FloatArray, normals: FloatArray, min_offset: float, extension: float = 0
    ) -> FloatArray:
        """Return the distance along each normal to the first edge that runs across it.

        The distance is negative behind the point, down to `min_offset`, and infinite if there is
        no such edge. Edges are lengthened by `extension` at both ends.
        """
        vectors = self.edges[:, 1] - self.edges[:, 0]
        lengths = np.maximum(np.linalg.norm(vectors, axis=1), 1e-9)
        directions = vectors / lengths[:, np.newaxis]
        tangents = normals[:, ::-1] * (-1, 1)
        sines, cosines = normals @ directions.T, tangents @ directions.T
        is_parallel = (abs(sines) <= _MAX_PARALLEL_SINE) & (cosines != 0)
        to_starts = self.edges[np.newaxis, :, 0] - points[:, np.newaxis]
        sideways = np.einsum("ped,pd->pe", to_starts, tangents)
        along_edges = -sideways / np.where(is_parallel, cosines, 1)
        offsets = np.einsum("ped,pd->pe", to_starts, normals) + along_edges * sines
        is_hit = (
            is_parallel
            & (abs(along_edges - lengths / 2) <= lengths / 2 + extension)
            & (offsets >= min_offset)
        )
        first_offsets: FloatArray = np.where(is_hit, offsets, np.inf).min(axis=1)
        return first_offsets


def build_roads(
    centerlines: Sequence[StreetCenterline], plane: LocalPlane, lot_point: FloatArray
) -> list[Road]:
    """Group `centerlines` into roads, each with only its edges nearest to `lot_point`."""
    edges_by_street: dict[tuple[str | None, bool], list[FloatArray]] = {}
    for centerline in centerlines:
        path = plane.project_positions((lon, lat) for lat, lon in centerline.path)
        key = (centerline.name, centerline.kind == "alley")
        edges_by_street.setdefault(key, []).append(list_edges(path))
    roads = []
    for (name, is_alley), edge_arrays in edges_by_street.items():
        edges = np.concatenate(edge_arrays)
        distances = np.linalg.norm(edges.mean(axis=1) - lot_point, axis=1)
        edges = edges[distances.argsort()[:_MAX_ROAD_EDGE_COUNT]]
        lines = shapely.multilinestrings(edges)
        roads.append(Road(parse_street_name(name or ""), is_alley, lines, edges))
    return roads
