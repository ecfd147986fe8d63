# Cornerpost's own application page for the five Grosse Pointe cities. It is not a city's form.
# The fields follow the St. Clair Shores fence form, Michigan building permit forms,
# City of Wayne code § 1218.09 and MCL 125.1510.
# The column spans of each row add up to 12. docs/permit-form.md describes the value keys.
id: gp-permit-v1
title: Application for Fence Permit
blocks:
  - title: Site
    fields:
      - { label: Site address, kind: text, value_key: site_address, column_span: 7 }
      - { label: Parcel number, kind: text, value_key: parcel_number, column_span: 3 }
      - { label: Corner lot, kind: checkbox, value_key: corner_lot, column_span: 2 }
  - title: Owner and applicant
    fields:
      - { label: Property owner, kind: text, value_key: owner_name, column_span: 5 }
      - { label: Phone, kind: text, value_key: owner_phone, column_span: 3 }
      - { label: E-mail, kind: text, value_key: owner_email, column_span: 4 }
      - { label: Owner’s mailing address, kind: text, value_key: owner_address, column_span: 8 }
      - { label: The applicant is the, kind: checkbox, value_key: applicant_role, column_span: 4 }
      - { label: 'Tenant, if applying', kind: text, value_key: tenant_name, column_span: 5 }
      - { label: Phone, kind: text, value_key: tenant_phone, column_span: 3 }
      - { label: E-mail, kind: text, value_key: tenant_email, column_span: 4 }
  - title: Contractor
    fields:
      - { label: Contractor, kind: text, value_key: contractor_name, column_span: 5 }
      - { label: Phone, kind: text, value_key: contractor_phone, column_span: 3 }
      - { label: E-mail, kind: text, value_key: contractor_email, column_span: 4 }
      - { label: Business address, kind: text, value_key: contractor_address, column_span: 8 }
      - { label: The fence will be built by, kind: checkbox, value_key: builder, column_span: 4 }
      - { label: License number, kind: text, value_key: contractor_license, column_span: 5 }
      - { label: Expires, kind: text, value_key: contractor_license_expiry, column_span: 3 }
      - label: Workers’ compensation carrier
        kind: text
        value_key: contractor_insurer
        column_span: 4
      - { label: Federal employer ID number, kind: text, column_span: 5 }
      - { label: Unemployment agency employer number, kind: text, column_span: 7 }
  - title: Fence
    fields:
      - { label: Material, kind: text, value_key: fence_material, column_span: 3 }
      - { label: Total length, kind: text, value_key: fence_length, column_span: 2 }
      - { label: Height, kind: text, value_key: fence_height, column_span: 3 }
      - { label: Type of work, kind: checkbox, value_key: work_type, column_span: 4 }
      - { label: Post size, kind: text, value_key: post_size, column_span: 3 }
      - { label: Post depth, kind: text, value_key: post_depth, column_span: 2 }
      - { label: Post spacing, kind: text, value_key: post_spacing, column_span: 3 }
      - { label: Value of the work, kind: text, value_key: work_value, column_span: 4 }
      - { label: Description, kind: text, value_key: work_description, column_span: 8 }
      - { label: Gates, kind: text, value_key: gates, column_span: 4 }
  - title: Existing conditions
    fields:
      - label: An existing fence will be removed
        kind: checkbox
        value_key: removing_fence
        column_span: 4
      - label: Its ownership is established
        kind: checkbox
        value_key: fence_ownership
        column_span: 4
      - label: The lot is next to water
        kind: checkbox
        value_key: next_to_water
        column_span: 4
  - title: Notices and signatures
    notices:
      - >-
        Michigan law (MCL 125.1523a) forbids conspiring to evade the state’s licensing
        requirements for residential builders. Violators are subject to civil fines.
      - Call MISS DIG (811) at least three business days before digging.
    fields:
      - { label: Signature of applicant, kind: signature, column_span: 8 }
      - { label: Date, kind: signature, column_span: 4 }
      - { label: 'Signature of owner, when someone else applies', kind: signature, column_span: 8 }
      - { label: Date, kind: signature, column_span: 4 }
