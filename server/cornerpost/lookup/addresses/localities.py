"""Comparison of the typed city, state and ZIP code with those of the match."""

from typing import Literal

LocalityDifferenceKind = Literal["other_state", "other_city", "postal_city"]
