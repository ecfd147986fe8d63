id: statewide-in
data_kind: parcels
state: IN
area: Indiana
county_geoids:
- '18081'
- '18085'
- '18089'
- '18127'
office_name: Indiana Geographic Information Office
url: https://www.indianamap.org/
credit: Indiana Geographic Information Office
layers:
- url: https://gisdata.in.gov/server/rest/services/Hosted/Parcel_Boundaries_of_Indiana_Current/FeatureServer/0
  parcel_id_field: state_parcel_id
  site_address_fields:
  - prop_add
last_available_date: '2026-12-26'
license_terms: As is; credit requested.
maintainer_note: Field names are lower case (OpenAddresses writes them in upper case). Address fill
  varies by county.
