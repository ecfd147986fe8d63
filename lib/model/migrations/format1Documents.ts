import type { Documents } from '../documents';
import { migrateCityForm } from './format1Form';
import type { Format1Job } from './format1Schema';

export function migrateDocuments(job: Format1Job): Documents {
  const { packet, permit } = job;
  const cityForm = migrateCityForm(permit.cityForm);
  return {
    excludedSectionIds: packet.excludedSectionIds,
    includesPrices: packet.includesPrices,
    editedLetter: packet.editedLetter && {
      text: packet.editedLetter.text,
      hasUncheckedFigures: true,
    },
    photos: packet.photos,
    attachments: packet.attachments,
    cityForm: cityForm && { ...cityForm, needsReview: true },
    isCityFormSelected: permit.isCityFormSelected,
    workValue: permit.workValue,
    quote: null,
  };
}
