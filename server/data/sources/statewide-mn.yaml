id: statewide-mn
data_kind: parcels
state: MN
area: Minnesota (opt-in counties only)
county_geoids:
- '27049'
- '27137'
- '27141'
- '27157'
- '27169'
office_name: Minnesota Geospatial Information Office
url: https://gisdata.mn.gov/dataset/plan-parcels-open
layers:
- url: https://enterprise.gisdata.mn.gov/aghost/rest/services/us_mn_state_mngeo/plan_parcels_open/FeatureServer/1
  parcel_id_field: county_pin
  site_address_fields:
  - anumber
  - anumbersuf
  - st_pre_mod
  - st_pre_dir
  - st_pre_typ
  - st_name
  - st_pos_typ
  - st_pos_dir
  - st_pos_mod
  is_house_number_numeric: true
- url: https://enterprise.gisdata.mn.gov/aghost/rest/services/us_mn_state_mngeo/plan_parcels_open/MapServer/0
  parcel_id_field: county_pin
  site_address_fields:
  - anumber
  - anumbersuf
  - st_pre_mod
  - st_pre_dir
  - st_pre_typ
  - st_name
  - st_pos_typ
  - st_pos_dir
  - st_pos_mod
  is_house_number_numeric: true
last_available_date: '2026-09-14'
license_terms: No license text.
maintainer_note: Parcels are FeatureServer/1 but MapServer/0.
