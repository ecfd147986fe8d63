"""The coverage tables, indexed in memory."""

from dataclasses import dataclass
from uuid import UUID

from cornerpost.coverage.file_schemas import DataSource
from cornerpost.coverage.schemas import City, CitySummary, Coverage, OnFile


def summarize_city(city: City, parcel_office_ids: list[str]) -> CitySummary:
    numeric_categories = {rule.category for rule in city.rules if rule.limit_value is not None}
    on_file = OnFile(
        height_limits=any(category.startswith("height_") for category in numeric_categories),
        setback="setback" in numeric_categories,
        fee="fee" in numeric_categories,
        neighbor_consent=any(rule.category == "neighbor_consent" for rule in city.rules),
        permit_form=city.form_template_id is not None,
        city_form=city.city_form is not None,
    )
    return CitySummary(
        id=city.id,
        name=city.name,
        state=city.state,
        on_file=on_file,
        parcel_office_ids=parcel_office_ids,
    )


@dataclass(frozen=True)
class CoverageSnapshot:
    version: UUID
    cities_by_place_geoid: dict[str, City]
    sources: list[DataSource]
    county_geoids_by_city_id: dict[str, list[str]]

    def find_city_by_place(self, place_geoid: str | None) -> City | None:
        return self.cities_by_place_geoid.get(place_geoid) if place_geoid else None

    def find_city_by_id(self, city_id: str) -> City | None:
        cities = self.cities_by_place_geoid.values()
        return next((city for city in cities if city.id == city_id), None)

    def list_county_sources(self, county_geoid: str) -> list[DataSource]:
        """Return the sources that cover `county_geoid`, regional before nationwide."""
        regional = [source for source in self.sources if county_geoid in source.county_geoids]
        return regional + [source for source in self.sources if source.state is None]

    def list_parcel_office_ids(self, city: City) -> list[str]:
        county_geoids = set(self.county_geoids_by_city_id[city.id])
        return [
            source.id
            for source in self.sources
            if source.data_kind == "parcels" and county_geoids.intersection(source.county_geoids)
        ]

    def summarize_coverage(self) -> Coverage:
        cities = [
            summarize_city(city, self.list_parcel_office_ids(city))
            for city in self.cities_by_place_geoid.values()
        ]
        return Coverage(cities=cities, source_offices=self.sources)
