id: muskegon-mi
data_kind: parcels
state: MI
area: Muskegon County, MI
county_geoids:
- '26121'
office_name: Muskegon County GIS
url: https://co.muskegon.mi.us/727/GIS
credit: Muskegon County GIS
layers:
- url: https://maps.muskegoncountygis.com/arcgis/rest/services/PropertyViewer/MapServer/25
  parcel_id_field: PIN
  site_address_fields:
  - Property_Address_Combined
last_available_date: '2026-11-10'
license_terms: Revocable license that requires a notice and a disclaimer.
