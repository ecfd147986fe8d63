id: kent-mi
data_kind: parcels
state: MI
area: Kent County, MI
county_geoids:
- '26081'
office_name: Kent County GIS
url: https://www.kentcountymi.gov/246/Geographic-Information-System-GIS
layers:
- url: https://gis.kentcountymi.gov/agisprod/rest/services/ParcelsPublicView/FeatureServer/0
  parcel_id_field: PPN_TEXT
  site_address_fields:
  - PROPERTYADDRESS
last_available_date: '2026-11-25'
license_terms: None seen. The county sells its parcel exports.
maintainer_note: The older ParcelsWithCondos layer has answered error 499 (token required) since about
  2026-11-12; do not use it. Its values were space-padded.
