id: cuyahoga-oh
data_kind: parcels
state: OH
area: Cuyahoga County, OH
county_geoids:
- '39035'
office_name: Cuyahoga County Fiscal Office
url: https://fiscalhub.gis.cuyahogacounty.gov/
layers:
- url: https://gis.cuyahogacounty.gov/server/rest/services/CCFO/Parcel_Fabric_Taxparcels/FeatureServer/0
  parcel_id_field: parcel_id
  site_address_fields:
  - par_addr_all
last_available_date: '2026-08-29'
maintainer_note: The address ends with city, state and ZIP.
