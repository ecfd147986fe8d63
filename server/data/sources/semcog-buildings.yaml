id: semcog-buildings
data_kind: buildings
state: MI
area: Southeast Michigan
county_geoids:
- '26099'
- '26163'
office_name: Southeast Michigan Council of Governments
url: https://maps-semcog.opendata.arcgis.com/
credit: Copyright (c) 2024 SEMCOG. All Rights Reserved. Reproduction or Use Without Permission is
  Prohibited.
layers:
- url: https://gis.semcog.org/server/rest/services/Hosted/Buildings_2024/FeatureServer/2
  where: demolished IS NULL
license_terms: 'Free, commercial use included, if this is shown prominently: "Copyright (c) 2024 SEMCOG.
  All Rights Reserved. Reproduction or Use Without Permission is Prohibited."'
maintainer_note: Seven counties, Wayne and Macomb among them. 1,742,760 footprints, demolished buildings
  included; about 0.1 to 0.2 s a query.
