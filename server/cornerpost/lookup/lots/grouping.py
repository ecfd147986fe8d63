"""Grouping of a ring's straight segments into the sides that a person would name."""

from bisect import bisect_right
from itertools import accumulate, groupby, pairwise

import numpy as np
import shapely

from cornerpost.lookup.lots.sides import Side, join_sides, measure_turn

_MIN_CORNER_DEGREES = 35.0
# A curve that turns this much within _MAX_ROUNDED_CORNER_FEET is a corner between two sides.
_MIN_ROUNDED_CORNER_DEGREES = 45.0
_MAX_ROUNDED_CORNER_FEET = 70.0
_MIN_SIDE_FEET = 6.0
_MAX_CHAMFER_FEET = 30.0
_MAX_CHAMFER_DEGREES = 70.0
# A run of short segments that changes between left and right turns this often is a natural
# boundary, such as a shoreline. A segment is short relative to the lot's convex perimeter.
_MIN_IRREGULAR_REVERSAL_COUNT = 8
_MAX_IRREGULAR_SEGMENT_SHARE = 0.06


def group_segments(segments: list[Side]) -> list[Side]:
    """Return at least two sides that cover `segments` once, ordered by start index."""
    segments = _join_irregular_runs(segments)
    groups = [part for group in _split_at_corners(segments) for part in _split_curve(group)]
    if len(groups) == 1:
        middle = len(segments) // 2
        groups = [segments[:middle], segments[middle:]]
    sides = _merge_minor_sides([join_sides(group) for group in groups])
    return sorted(sides, key=lambda side: side.start_index)


def _join_irregular_runs(segments: list[Side]) -> list[Side]:
    """Join each irregular run of `segments` into one side. At least two sides remain."""
    hull = shapely.multipoints(np.array([segment.start for segment in segments])).convex_hull
    max_length = hull.length * _MAX_IRREGULAR_SEGMENT_SHARE
    first = next((index for index, side in enumerate(segments) if side.length > max_length), 0)
    joined: list[Side] = []
    rotated = segments[first:] + segments[:first]
    for is_short, group in groupby(rotated, lambda segment: segment.length <= max_length):
        run = list(group)
        is_left_turn = [measure_turn(*pair) > 0 for pair in pairwise(run)]
        reversal_count = sum(
            previous != following for previous, following in pairwise(is_left_turn)
        )
        if not is_short or reversal_count < _MIN_IRREGULAR_REVERSAL_COUNT:
            joined += run
        elif len(run) < len(segments):
            joined.append(join_sides(run))
        else:
            joined += [join_sides(run[: len(run) // 2]), join_sides(run[len(run) // 2 :])]
    return joined


def _split_at_corners(segments: list[Side]) -> list[list[Side]]:
    starts = [
        index for index, segment in enumerate(segments) if _is_corner(segments[index - 1], segment)
    ] or [0]
    wrapped = segments + segments
    return [wrapped[start:end] for start, end in pairwise([*starts, starts[0] + len(segments)])]


def _is_corner(previous: Side, following: Side) -> bool:
    return (
        previous.gap_kind != following.gap_kind
        or abs(measure_turn(previous, following)) >= _MIN_CORNER_DEGREES
    )


def _split_curve(segments: list[Side]) -> list[list[Side]]:
    """Split `segments` at the middle of each rounded corner."""
    turns = [measure_turn(previous, following) for previous, following in pairwise(segments)]
    headings = [0.0, *accumulate(turns)]
    distances = [0.0, *accumulate(segment.length for segment in segments[:-1])]
    windows = [
        (headings[last] - headings[first], first, last)
        for first, distance in enumerate(distances[1:])
        for last in range(first + 1, bisect_right(distances, distance + _MAX_ROUNDED_CORNER_FEET))
    ]
    turn, first, last = max(windows, default=(0.0, 0, 0))
    if turn < _MIN_ROUNDED_CORNER_DEGREES:
        return [segments]
    middle = next(
        index
        for index in range(first + 1, last + 1)
        if headings[index] - headings[first] > turn / 2
    )
    return _split_curve(segments[:middle]) + _split_curve(segments[middle:])


def _merge_minor_sides(sides: list[Side]) -> list[Side]:
    """Join the sides across each short jog, and each clipped corner to its longer neighbor."""
    while len(sides) > 3:
        index = next((index for index in range(len(sides)) if _is_minor(sides, index)), None)
        if index is None:
            break
        minor, following, *others, previous = sides[index:] + sides[:index]
        if len(others) > 1 and not _is_corner(previous, following):
            sides = [join_sides([previous, minor, following]), *others]
        elif previous.length >= following.length:
            sides = [join_sides([previous, minor]), following, *others]
        else:
            sides = [previous, join_sides([minor, following]), *others]
    return sides


def _is_minor(sides: list[Side], index: int) -> bool:
    previous, side, following = sides[index - 1], sides[index], sides[(index + 1) % len(sides)]
    is_chamfer = (
        side.length <= min(_MAX_CHAMFER_FEET, previous.length, following.length)
        and previous.gap_kind == following.gap_kind != "shared"
        and side.gap_kind != "shared"
        and 0 < measure_turn(previous, side) < _MAX_CHAMFER_DEGREES
        and 0 < measure_turn(side, following) < _MAX_CHAMFER_DEGREES
    )
    is_flag_lot_front = (
        side.gap_kind == "wide"
        and previous.gap_kind == following.gap_kind == "shared"
        and measure_turn(previous, side) > 0
        and measure_turn(side, following) > 0
    )
    return (side.length < _MIN_SIDE_FEET and not is_flag_lot_front) or is_chamfer
