id: macomb-mi
data_kind: parcels
state: MI
area: Macomb County, MI
county_geoids:
- '26099'
office_name: Macomb County GIS
url: https://gis.macombgov.org/
layers:
- url: https://services6.arcgis.com/K0qS4r8AEJxrE8em/arcgis/rest/services/Macomb_County_Parcel_Data/FeatureServer/10
  parcel_id_field: TAX_ID
  site_address_fields:
  - propstreetcombined
last_available_date: '2026-08-25'
license_terms: None stated.
maintainer_note: Layer 10, not 0. Needed for the Macomb part of Grosse Pointe Shores.
