id: fema-usa-structures
data_kind: buildings
state: null
area: United States
county_geoids: []
office_name: FEMA and Oak Ridge National Laboratory
url: https://www.arcgis.com/home/item.html?id=0ec8512ad21e4bb987d7e848d14e7e24
credit: FEMA and Oak Ridge National Laboratory, CC BY 4.0
layers:
- url: https://services2.arcgis.com/FiaPA4ga0iQKduv3/arcgis/rest/services/USA_Structures_View/FeatureServer/0
license_terms: CC BY 4.0.
maintainer_note: Machine-traced; only structures above about 450 sq ft; 2,000 rows a request.
