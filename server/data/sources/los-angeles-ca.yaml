id: los-angeles-ca
data_kind: parcels
state: CA
area: Los Angeles County, CA
county_geoids:
- '06037'
office_name: Los Angeles County GIS
url: https://egis-lacounty.hub.arcgis.com/
terms_url: https://egis-lacounty.hub.arcgis.com/pages/terms-of-use
layers:
- url: https://public.gis.lacounty.gov/public/rest/services/LACounty_Cache/LACounty_Parcel/MapServer/0
  parcel_id_field: APN
  site_address_fields:
  - SitusFullAddress
last_available_date: '2026-06-04'
maintainer_note: 'Also in parts: SitusHouseNo, SitusFraction, SitusDirection, SitusStreet, SitusUnit.'
