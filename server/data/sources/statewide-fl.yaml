id: statewide-fl
data_kind: parcels
state: FL
area: Florida
county_geoids:
- '12083'
- '12095'
- '12099'
- '12105'
- '12117'
- '12127'
office_name: Florida Department of Revenue
url: https://www.arcgis.com/home/item.html?id=64a6281f835c4b09a8abcc4e309230de
layers:
- url: https://services9.arcgis.com/Gh9awoU677aKree0/arcgis/rest/services/Florida_Statewide_Cadastral/FeatureServer/0
  parcel_id_field: PARCEL_ID
  site_address_fields:
  - PHY_ADDR1
  is_address_filter_slow: true
last_available_date: '2026-09-20'
maintainer_note: 'Slow: an 80 m search took 1.9 s median, 6.7 s worst. A small resultRecordCount makes
  it fail after about 55 s. Others measured a LIKE filter at 40 s or more.'
