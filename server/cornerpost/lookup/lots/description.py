"""Assembly of a lot's outline, lot lines, neighbors and buildings."""

from collections.abc import Sequence
from dataclasses import replace

import shapely

from cornerpost.lookup.addresses import (
    Locality,
    StreetAddress,
    format_words,
    is_same_street,
    parse_address,
    parse_locality,
)
from cornerpost.lookup.lots.buildings import select_buildings
from cornerpost.lookup.lots.centerlines import build_roads, clip_centerlines
from cornerpost.lookup.lots.grouping import group_segments
from cornerpost.lookup.lots.models import GeocodedAddress, Lot, LotLine, Neighbor
from cornerpost.lookup.lots.projection import LocalPlane
from cornerpost.lookup.lots.roles import SideRole, assign_roles
from cornerpost.lookup.lots.shapes import build_polygons, extract_vertices, unproject_outline
from cornerpost.lookup.lots.sides import Side, measure_segments
from cornerpost.lookup.lots.site_addresses import format_site_address
from cornerpost.lookup.lots.street_roles import assign_street_roles
from cornerpost.lookup.lots.surroundings import Surroundings
from cornerpost.upstream.models import ParcelRecord, Rings, StreetRecord

_MAX_NEIGHBOR_COUNT = 24


def describe_lot(
    parcel: ParcelRecord,
    address: GeocodedAddress,
    nearby_records: Sequence[ParcelRecord],
    footprints: Sequence[Rings],
    street_records: Sequence[StreetRecord] | None,
) -> Lot:
    """Describe a `parcel` that `select_parcel` or `find_candidate` returned.

    `nearby_records` must be every parcel within NEIGHBOR_MARGIN_FEET, or empty: a missing
    parcel is indistinguishable from a street. `street_records` is None if streets did not load.
    """
    plane = LocalPlane(address.lat, address.lon)
    locality = parse_locality(address.matched_address)
    main_part, *minor_parts = build_polygons(parcel.rings, plane)
    vertices = extract_vertices(main_part.exterior)
    other_parts = [plane.unproject_points(extract_vertices(part.exterior)) for part in minor_parts]

    # The lot's other parts bound an alley or a street as any parcel does.
    other_rings = [[(lon, lat) for lat, lon in part] for part in other_parts]
    records = [*nearby_records, ParcelRecord(parcel.parcel_id, parcel.site_address, other_rings)]
    lot_point = shapely.get_coordinates(main_part.representative_point())[0]
    polygon = plane.unproject_points(vertices)
    streets = clip_centerlines(street_records or [], [polygon])
    roads = build_roads(streets, plane, lot_point)
    surroundings = Surroundings(
        records if nearby_records else [], plane, lot_point, locality, roads
    )

    sides = group_segments(measure_segments(vertices, surroundings))
    front_address = _choose_front_address(parcel, address, locality)
    roles = (
        assign_roles(sides, surroundings, front_address)
        if street_records is None
        else assign_street_roles(sides, roads, surroundings, front_address)
    )
    side_roles = list(zip(sides, roles, strict=True))
    front = next((side for side, (role, _) in side_roles if role == "front"), None)
    return Lot(
        polygon=polygon,
        holes=[plane.unproject_points(extract_vertices(ring)) for ring in main_part.interiors],
        other_parts=other_parts,
        parcel_id=parcel.parcel_id,
        site_address=format_site_address(parcel.site_address, locality),
        lot_lines=[_build_lot_line(side, role, surroundings) for side, role in side_roles],
        buildings=select_buildings(footprints, main_part, front, plane),
        neighbors=_build_neighbors(sides, surroundings, plane),
        streets=streets,
    )


def _choose_front_address(
    parcel: ParcelRecord, address: GeocodedAddress, locality: Locality
) -> StreetAddress | None:
    """Prefer the geocoder's fuller spelling, unless the user chose a lot with another address."""
    matched = parse_address(address.matched_address, locality)
    site = parse_address(parcel.site_address or "", locality)
    if site and matched and is_same_street(site.street, matched.street):
        return replace(site, street=matched.street)
    return site or matched


def _build_lot_line(side: Side, side_role: SideRole, surroundings: Surroundings) -> LotLine:
    role, street = side_role
    addresses = (_format_neighbor_address(surroundings, index) for index in side.adjoining_indexes)
    return LotLine(
        start_index=side.start_index,
        end_index=side.end_index,
        role=role,
        street_name=format_words(street.text) if street else None,
        adjoining_addresses=list(dict.fromkeys(filter(None, addresses))),
    )


def _build_neighbors(
    sides: list[Side], surroundings: Surroundings, plane: LocalPlane
) -> list[Neighbor]:
    indexes = list(dict.fromkeys(index for side in sides for index in side.adjoining_indexes))
    return [
        Neighbor(_format_neighbor_address(surroundings, index), unproject_outline(parts[0], plane))
        for index in indexes[:_MAX_NEIGHBOR_COUNT]
        if (parts := build_polygons(surroundings.records[index].rings, plane))
    ]


def _format_neighbor_address(surroundings: Surroundings, index: int) -> str | None:
    address = surroundings.parse_site_address(index)
    return format_words(address.text) if address else None
