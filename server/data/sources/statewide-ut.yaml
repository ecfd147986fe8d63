id: statewide-ut
data_kind: parcels
state: UT
area: Utah
county_geoids:
- '49035'
- '49053'
office_name: Utah Geospatial Resource Center
url: https://opendata.gis.utah.gov/datasets/utah::utah-statewide-parcels/about
credit: Utah Geospatial Resource Center, CC BY 4.0
layers:
- url: https://services1.arcgis.com/99lidPhWCzftIe9K/ArcGIS/rest/services/UtahStatewideParcels/FeatureServer/0
  parcel_id_field: PARCEL_ID
  site_address_fields:
  - PARCEL_ADD
last_available_date: '2026-12-26'
license_terms: CC BY 4.0.
