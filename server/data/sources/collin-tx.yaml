id: collin-tx
data_kind: parcels
state: TX
area: Collin County, TX
county_geoids:
- '48085'
office_name: Collin Central Appraisal District
url: https://www.collincad.org/
layers:
- url: https://gismaps.cityofallen.org/arcgis/rest/services/ReferenceData/Collin_County_Appraisal_District_Parcels/MapServer/1
  parcel_id_field: GIS_DBO_Parcel_PROP_ID
  site_address_fields:
  - GIS_DBO_AD_Entity_situs_display
last_available_date: '2026-12-26'
