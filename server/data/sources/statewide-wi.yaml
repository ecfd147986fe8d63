id: statewide-wi
data_kind: parcels
state: WI
area: Wisconsin
county_geoids:
- '55075'
- '55079'
- '55115'
- '55131'
office_name: Wisconsin State Cartographer's Office
url: https://www.sco.wisc.edu/parcels/data/
layers:
- url: https://services3.arcgis.com/n6uYoouQZW75n5WI/ArcGIS/rest/services/Wisconsin_Statewide_Parcels_DB/FeatureServer/0
  parcel_id_field: PARCELID
  site_address_fields:
  - SITEADRESS
last_available_date: '2026-12-19'
license_terms: Free for public use.
maintainer_note: SITEADRESS has one D. Older code names the service without _DB.
