id: denton-tx
data_kind: parcels
state: TX
area: Denton County, TX
county_geoids:
- '48121'
office_name: Denton County GIS
url: https://gis.dentoncounty.gov/
layers:
- url: https://gis.dentoncounty.gov/arcgis/rest/services/Parcels/MapServer/0
  parcel_id_field: prop_id
  site_address_fields:
  - SITUS
last_available_date: '2026-12-26'
