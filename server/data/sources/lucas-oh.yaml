id: lucas-oh
data_kind: parcels
state: OH
area: Lucas County, OH
county_geoids:
- '39095'
office_name: Lucas County Auditor
url: https://auditor-lucascountyohio.hub.arcgis.com/
layers:
- url: https://lcaudgis.co.lucas.oh.us/gisaudserver/rest/services/AREIS_Web_Map_MIL1/MapServer/38
  parcel_id_field: PARID
  site_address_fields:
  - PROPERTY_ADDRESS
last_available_date: '2026-12-26'
license_terms: As is.
maintainer_note: The address ends with city, state and ZIP. House number 0 means none.
