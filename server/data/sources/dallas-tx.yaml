id: dallas-tx
data_kind: parcels
state: TX
area: Dallas County, TX
county_geoids:
- '48113'
office_name: Dallas Central Appraisal District
url: https://www.dallascad.org/
layers:
- url: https://maps.dcad.org/prdwa/rest/services/Property/ParcelQuery/MapServer/4
  parcel_id_field: PARCELID
  site_address_fields:
  - SITEADDRESS
last_available_date: '2026-10'
