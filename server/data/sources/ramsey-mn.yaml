id: ramsey-mn
data_kind: parcels
state: MN
area: Ramsey County, MN
county_geoids:
- '27123'
office_name: Ramsey County GIS
url: https://maps.co.ramsey.mn.us/MapRamsey/
layers:
- url: https://maps.co.ramsey.mn.us/arcgis/rest/services/OpenData/OpenData/MapServer/12
  parcel_id_field: ParcelID
  site_address_fields:
  - SiteAddress
last_available_date: '2026-12-26'
