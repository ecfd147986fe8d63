import { measureText } from '@/lib/drawing/measureText';
import { INK_COLOR } from '@/lib/drawing/printColors';
import type { City, FormTemplate } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import { html, type Html } from '@/lib/text/html';
import { clampNumber, roundNumber } from '@/lib/utils/numbers';

import { APPLICATION_STYLE } from './applicationStyle';
import { resolveContent } from './values';
import { createYesNoQuestion, hasAnswer, QUESTIONS } from './values/questions';

type Block = FormTemplate['blocks'][number];
type Field = Block['fields'][number];

/** In CSS points, on the narrower of the two platforms' printed pages. */
const COLUMN_WIDTH = 41.5;
const FIELD_PADDING = 14;
const FONT_SIZES = { min: 7, max: 10 };

const UNANSWERED_QUESTION = createYesNoQuestion('', () => null);

/** A long value shrinks to stay on one line, and wraps only at the smallest size. */
function renderText({ valueKey, columnSpan }: Field, job: Job): Html | null {
  const text = valueKey && resolveContent({ kind: 'value', valueKey }, job);
  if (typeof text !== 'string' || text === '') return null;
  const fittingSize = (columnSpan * COLUMN_WIDTH - FIELD_PADDING) / measureText(text, 1, false);
  const fontSize = roundNumber(clampNumber(fittingSize, FONT_SIZES.min, FONT_SIZES.max), 1);
  return html`<p class="application-value" style="font-size: ${fontSize}pt">${text}</p>`;
}

function renderCheckbox(label: string, isChecked: boolean): Html {
  const box = html`<svg viewBox="0 0 12 12" fill="none">
    <rect x="0.5" y="0.5" width="11" height="11" stroke="currentColor" />
    ${isChecked && html`<path d="M2.5 6.2 5 9 9.6 2.8" stroke="${INK_COLOR}" stroke-width="1.8" />`}
  </svg>`;
  return html`<span role="checkbox" aria-checked="${String(isChecked)}">${box}${label}</span>`;
}

function renderOptions({ valueKey }: Field, job: Job): Html {
  const question = QUESTIONS.get(valueKey ?? '') ?? UNANSWERED_QUESTION;
  const checkboxes = Object.entries(question.labelsByAnswer).map(([answer, label]) =>
    renderCheckbox(label, hasAnswer(question, job, answer)),
  );
  return html`<p class="application-options">${checkboxes}</p>`;
}

function renderField(field: Field, job: Job): Html {
  const { kind, label, columnSpan } = field;
  return html`<div
    class="application-field application-${kind}"
    style="grid-column: span ${columnSpan}"
  >
    <p class="label">${label}</p>
    ${kind === 'text' && renderText(field, job)} ${kind === 'checkbox' && renderOptions(field, job)}
  </div>`;
}

function renderBlock({ title, notices, fields }: Block, blockNumber: number, job: Job): Html {
  const paragraphs = notices.map((notice) => html`<p>${notice}</p>`);
  return html`<div class="unbroken">
    <h2>${blockNumber}. ${title}</h2>
    ${notices.length > 0 && html`<div class="application-notices">${paragraphs}</div>`}
    <div class="application-fields">${fields.map((field) => renderField(field, job))}</div>
  </div>`;
}

function renderHeader(title: string, { name, permitOffice }: City): Html {
  return html`<header class="application-header">
    <div class="application-heading">
      <h1>${title}</h1>
      <p class="muted small">
        Prepared by the applicant. This is not the city’s own form, and the office may ask for that
        form as well.
      </p>
    </div>
    <div class="application-office">
      <p class="label">To</p>
      <p><b>${name} ${permitOffice.name}</b></p>
      <p>${permitOffice.address}</p>
      <p>${permitOffice.phone}</p>
    </div>
  </header>`;
}

/** Cornerpost's application page, from the template cached with `job`. Empty without a template. */
export function renderApplicationPage(job: Job): Html {
  if (!job.property.city?.formTemplate) return html``;
  const { title, blocks } = job.property.city.formTemplate;
  return html`<div>
    ${APPLICATION_STYLE} ${renderHeader(title, job.property.city)}
    <div class="application-blocks">
      ${blocks.map((block, index) => renderBlock(block, index + 1, job))}
    </div>
  </div>`;
}
