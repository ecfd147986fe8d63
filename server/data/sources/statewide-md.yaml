id: statewide-md
data_kind: parcels
state: MD
area: Maryland
county_geoids:
- '24013'
- '24021'
- '24033'
office_name: Maryland Department of Planning (MD iMAP)
url: https://data.imap.maryland.gov/
credit: State of Maryland
layers:
- url: https://mdgeodata.md.gov/imap/rest/services/PlanningCadastre/MD_ParcelBoundaries/MapServer/0
  parcel_id_field: ACCTID
  site_address_fields:
  - ADDRESS
last_available_date: '2026-12-26'
license_terms: As is; acknowledge the State of Maryland.
maintainer_note: 1,000 rows a request. One id can be on several rows.
