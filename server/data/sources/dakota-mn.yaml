id: dakota-mn
data_kind: parcels
state: MN
area: Dakota County, MN
county_geoids:
- '27037'
office_name: Metropolitan Council (MetroGIS)
url: https://www.arcgis.com/home/item.html?id=136b28bd0d874076b702ca55b9aafffc
layers:
- url: https://arcgis.metc.state.mn.us/data1/rest/services/parcels/Parcels/FeatureServer/2
  parcel_id_field: COUNTY_PIN
  site_address_fields:
  - ANUMBER
  - ANUMBERSUF
  - ST_PRE_MOD
  - ST_PRE_DIR
  - ST_PRE_TYP
  - ST_NAME
  - ST_POS_TYP
  - ST_POS_DIR
  - ST_POS_MOD
  is_house_number_numeric: true
