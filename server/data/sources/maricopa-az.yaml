id: maricopa-az
data_kind: parcels
state: AZ
area: Maricopa County, AZ
county_geoids:
- '04013'
office_name: Maricopa County Assessor's Office
url: https://maps.mcassessor.maricopa.gov/
layers:
- url: https://gis.mcassessor.maricopa.gov/arcgis/rest/services/MaricopaDynamicQueryService/MapServer/3
  parcel_id_field: APN
  site_address_fields:
  - PHYSICAL_ADDRESS
- url: https://gis.maricopa.gov/arcgis/rest/services/IndividualService/Parcel/MapServer/1
  parcel_id_field: APN
  site_address_fields:
  - PropertyFullStreetAddress
last_available_date: '2026-05-11'
