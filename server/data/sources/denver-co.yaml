id: denver-co
data_kind: parcels
state: CO
area: City and County of Denver, CO
county_geoids:
- '08031'
office_name: City of Denver Open Data Catalog
url: https://opendata-geospatialdenver.hub.arcgis.com/datasets/geospatialDenver::parcels/about
credit: City of Denver Open Data Catalog, CC BY 3.0
layers:
- url: https://services1.arcgis.com/zdB7qR0BtYrg0Xpl/arcgis/rest/services/ODC_PROP_PARCELS_A/FeatureServer/245
  parcel_id_field: SCHEDNUM
  site_address_fields:
  - SITUS_ADDRESS_LINE1
last_available_date: '2026-08-24'
license_terms: CC BY 3.0.
