id: statewide-nc
data_kind: parcels
state: NC
area: North Carolina
county_geoids:
- '37063'
- '37085'
- '37125'
- '37135'
- '37183'
office_name: NC OneMap
url: https://www.nconemap.gov/
credit: NC OneMap
terms_url: https://www.nconemap.gov/pages/terms
layers:
- url: https://services.nconemap.gov/secure/rest/services/NC1Map_Parcels/MapServer/1
  parcel_id_field: parno
  site_address_fields:
  - siteadd
last_available_date: '2026-05-15'
license_terms: Credit NC OneMap.
maintainer_note: Polygons are layer 1. No token is needed despite /secure/.
