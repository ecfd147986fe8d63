id: census-streets
data_kind: streets
state: null
area: United States
county_geoids: []
office_name: US Census Bureau
url: https://tigerweb.geo.census.gov/arcgis/rest/services/TIGERweb/Transportation/MapServer
credit: US Census Bureau, TIGER/Line
layers:
- url: https://tigerweb.geo.census.gov/arcgis/rest/services/TIGERweb/Transportation/MapServer/8
  street_name_field: NAME
  street_class_field: MTFCC
- url: https://tigerweb.geo.census.gov/arcgis/rest/services/TIGERweb/Transportation/MapServer/6
  street_name_field: NAME
  street_class_field: MTFCC
- url: https://tigerweb.geo.census.gov/arcgis/rest/services/TIGERweb/Transportation/MapServer/2
  street_name_field: NAME
  street_class_field: MTFCC
license_terms: Public domain.
maintainer_note: Local, secondary and primary roads. The layers of a street source are all queried, and
  are not fallbacks for each other.
