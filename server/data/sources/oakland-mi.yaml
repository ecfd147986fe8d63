id: oakland-mi
data_kind: parcels
state: MI
area: Oakland County, MI
county_geoids:
- '26125'
office_name: Oakland County Enterprise GIS
url: https://www.oakgov.com/government/information-technology/enterprise-gis
credit: Oakland County
layers:
- url: https://gisservices.oakgov.com/arcgis/rest/services/Enterprise/EnterpriseOpenParcelDataMapService/MapServer/1
  parcel_id_field: PIN
  site_address_fields:
  - SITEADDRESS
last_available_date: '2026-05-15'
license_terms: Any lawful purpose; credit Oakland County.
