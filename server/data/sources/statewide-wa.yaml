id: statewide-wa
data_kind: parcels
state: WA
area: Washington
county_geoids:
- '53011'
- '53053'
- '53057'
- '53063'
office_name: Washington State Geoportal
url: https://geo.wa.gov/datasets/wa-geoservices::current-parcels/about
layers:
- url: https://services.arcgis.com/jsIt88o09Q0r1j8h/arcgis/rest/services/Current_Parcels/FeatureServer/0
  parcel_id_field: PARCEL_ID_NR
  site_address_fields:
  - SITUS_ADDRESS
last_available_date: '2026-12-24'
license_terms: Any purpose, commercial included.
maintainer_note: Address fill varies by county.
