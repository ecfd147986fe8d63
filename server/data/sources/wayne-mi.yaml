id: wayne-mi
data_kind: parcels
state: MI
area: Wayne County, MI
county_geoids:
- '26163'
office_name: Wayne County GIS
url: https://www.waynecountymi.gov/Services/Maps-Data/Parcel-GIS-Viewer
layers:
- url: https://services1.arcgis.com/b6rkZNtCd6Mx2gvB/arcgis/rest/services/Parcels_AssessmentData/FeatureServer/0
  parcel_id_field: pnum
  site_address_fields:
  - Address
- url: https://services1.arcgis.com/b6rkZNtCd6Mx2gvB/arcgis/rest/services/Wayne_County_Parcels/FeatureServer/0
  parcel_id_field: packedParcelNumber
  site_address_fields:
  - propstreetcombined
last_available_date: '2026-12-26'
license_terms: None on the layer; the viewer has a disclaimer. The county web site limits its "materials"
  to personal, non-commercial use; unclear whether that reaches this layer.
maintainer_note: All 43 municipalities, Detroit included; 812,672 rows; edited 2026-12-16; 2,000 rows
  a request. Most addresses have NO street type. Holds owner names, so never ask for outFields=*.
