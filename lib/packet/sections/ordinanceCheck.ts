import type { Job } from '@/lib/model/job';
import { describeEntry, formatEntryValue } from '@/lib/rules/callSheet';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { formatAnswer, listAnsweredQuestions, listPendingQuestions } from '@/lib/rules/questions';
import { describePermitRequirement, summarizeVerdicts, UNCHECKED_ITEMS } from '@/lib/rules/summary';
import type { RuleCheck } from '@/lib/rules/types';
import { listLimitEntries } from '@/lib/rules/userLimits';
import { VERDICT_LABELS } from '@/lib/rules/verdicts';
import { html, type Html } from '@/lib/text/html';
import { sumNumbers } from '@/lib/utils/numbers';

import { renderPage } from '../styles/page';
import { getSubtitle, type PacketContent } from './content';
import { renderLines, renderUrl } from './fragments';
import { type Block, estimateTextHeight, paginateBlocks } from './pagination';

/** In CSS points. `page` is what the headings leave. */
const HEIGHTS = { page: 536, rowPadding: 15, listHeading: 34 };
const VALUE_TEXT = { width: 128, fontSize: 9.5 };
const NOTE_TEXT = { width: 450, fontSize: 8 };
const UNCHECKED_TEXT = { width: 255, fontSize: 8 };
const LINK_TEXT = { width: 200, fontSize: 8 };

const STYLE = html`<style>
  .check {
    padding: 6pt 0;
    border-bottom: 0.5pt solid var(--rule);
    break-inside: avoid;
  }
  .check-values {
    display: grid;
    grid-template-columns: 42pt 5fr 4fr 4fr;
    align-items: baseline;
    gap: 10pt;
  }
  .check-notes {
    margin: 1pt 0 0 52pt;
  }
  .check-scope {
    display: block;
    font-weight: 400;
  }
  .verdict {
    padding: 1pt;
    border: 0.8pt solid var(--ink);
    border-radius: 3pt;
    font-size: 7.5pt;
    text-align: center;
  }
  .verdict-check .verdict {
    border-style: dashed;
  }
  .verdict-fail {
    color: var(--fail);
  }
  .verdict-fail .check-values {
    font-weight: 700;
  }
  .verdict-fail .verdict {
    border: 2pt solid var(--fail);
  }
</style>`;

/** The deciding clause, or the alternative while it is undecided. */
function describeScope({ limitText, alternativeText, clause }: RuleCheck): string {
  if (limitText === '') return '';
  return alternativeText ? `or ${alternativeText}` : (clause?.label ?? '');
}

function renderScope(text: string): Html | false {
  return text !== '' && html`<span class="check-scope small">${text}</span>`;
}

function createCheckBlock(check: RuleCheck, urls: string[]): Block {
  const { verdict, link, sourceDate, isUserLimit } = check;
  const linkNumber = urls.indexOf(link?.url ?? '') + 1;
  const citation = [
    check.section,
    sourceDate && `as of ${sourceDate}`,
    linkNumber > 0 && `link ${linkNumber}`,
  ]
    .filter(Boolean)
    .join(', ');
  const source = [check.ruleText, citation && `(${citation})`].filter(Boolean).join(' ');
  const warning = isUserLimit
    ? 'The applicant entered this limit. It is not from the city’s code.'
    : '';
  const limitScope = describeScope(check);
  const body = html`<div class="check verdict-${verdict}">
    <div class="check-values">
      <b class="verdict">${VERDICT_LABELS[verdict].toUpperCase()}</b>
      <b>${check.title}</b>
      <p>${check.limitText}${renderScope(limitScope)}</p>
      <p>${check.planText}${renderScope(check.segmentText)}</p>
    </div>
    <div class="check-notes small">
      ${renderLines([
        warning && html`<b>${warning}</b>`,
        html`${check.reason} <span class="muted">${source}</span>`,
      ])}
    </div>
  </div>`;
  const values = [
    [check.title],
    [check.limitText, limitScope],
    [check.planText, check.segmentText],
  ];
  const notes = [warning, [check.reason, source].join(' ')];
  const height =
    HEIGHTS.rowPadding +
    Math.max(
      ...values.map((texts) =>
        sumNumbers(texts.map((text) => estimateTextHeight(text, VALUE_TEXT))),
      ),
    ) +
    sumNumbers(notes.map((text) => estimateTextHeight(text, NOTE_TEXT)));
  return { body, height };
}

/** The facts behind the verdicts that only the applicant vouches for. */
function listAnswerBlocks(job: Job): Block[] {
  const texts = [
    ...listPendingQuestions(job).map(({ text }) => [text, 'Not answered']),
    ...listAnsweredQuestions(job).map(({ text, answer }) => [text, formatAnswer(answer ?? null)]),
    ...listLimitEntries(job)
      .filter(({ value }) => value !== undefined)
      .map((entry) => [`${describeEntry(entry).title}, from the city:`, formatEntryValue(entry)]),
  ];
  if (texts.length === 0) return [];
  const body = html`<div class="unbroken small">
    <h2>The applicant’s answers</h2>
    <ul>
      ${texts.map(([question, answer]) => html`<li>${question} <b>${answer}</b></li>`)}
    </ul>
  </div>`;
  const heights = texts.map((parts) => estimateTextHeight(parts.join(' '), NOTE_TEXT));
  return [{ body, height: HEIGHTS.listHeading + sumNumbers(heights) }];
}

function createClosingBlock(urls: string[]): Block {
  const body = html`<div class="columns unbroken small">
    <div style="flex: 1.25">
      <h2>Not checked</h2>
      <ul>
        ${UNCHECKED_ITEMS.map((item) => html`<li>${item}</li>`)}
      </ul>
    </div>
    <div>
      <h2>Links</h2>
      <ol>
        ${urls.map((url) => html`<li>${renderUrl(url)}</li>`)}
      </ol>
    </div>
  </div>`;
  const listHeights = [
    UNCHECKED_ITEMS.map((item) => estimateTextHeight(item, UNCHECKED_TEXT)),
    urls.map((url) => estimateTextHeight(url, LINK_TEXT)),
  ].map(sumNumbers);
  return { body, height: HEIGHTS.listHeading + Math.max(...listHeights) };
}

export function renderOrdinanceCheck({ job }: PacketContent): Html[] {
  const { city } = job.property;
  const checks = evaluateRules(job);
  const linkUrls = [...checks.map(({ link }) => link?.url ?? ''), city?.codeUrl ?? ''];
  const urls = [...new Set(linkUrls.filter((url) => url.startsWith('http')))];
  const codeLinkNumber = urls.indexOf(city?.codeUrl ?? '') + 1;
  const closingBlocks = [...listAnswerBlocks(job), createClosingBlock(urls)];
  const blocks = [...checks.map((check) => createCheckBlock(check, urls)), ...closingBlocks];
  const headings = html`${STYLE}
    <p><b>${city?.name}, ${city?.state}: ${summarizeVerdicts(checks)}</b></p>
    <p>${describePermitRequirement(job)}</p>
    <p class="muted">
      “Check” needs confirming. Rules change, and only the city decides.
      ${codeLinkNumber > 0 && `Its code is at link ${codeLinkNumber}.`}
    </p>
    <div class="check check-values label" style="margin-top: 6pt">
      <p>Result</p>
      <p>Rule</p>
      <p>Limit</p>
      <p>This plan</p>
    </div>`;
  return paginateBlocks(blocks, HEIGHTS.page).map((parts) => {
    const hasRows = closingBlocks.every((block) => block.body !== parts[0]);
    const body = html`${hasRows && headings}${parts}`;
    return renderPage({ title: 'Ordinance check', subtitle: getSubtitle(job), body });
  });
}
