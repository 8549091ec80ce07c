import Mustache from 'mustache';
import {mapInChunks} from '../mapInChunks';
import {createLogBlockBuilder, createMonthSection} from './reportHours';
import {createSection} from './reportParts';
import {
  createDeadlineSection,
  createLeaveSection,
  createNoteSection,
  createPaySection,
  createReferenceSection,
} from './reportSections';
import {createReportStyles} from './reportStyles';
import {createReportSummary} from './reportSummary';
import {BLOCK_TEMPLATE, PAGE_TEMPLATE, REPORT_PARTIALS} from './reportTemplate';

const MONTHS_PER_CHUNK = 3;

// In page order. The daily log follows them as an appendix.
const SECTION_BUILDERS = [
  createDeadlineSection,
  createLeaveSection,
  createMonthSection,
  createPaySection,
  createNoteSection,
  createReferenceSection,
];

function renderBlock(block) {
  return Mustache.render(BLOCK_TEMPLATE, block, REPORT_PARTIALS);
}

function renderDailyLog(model, localizer, onProgress) {
  const createLogBlock = createLogBlockBuilder(model, localizer);

  function addHeading(block) {
    const {t} = localizer;
    const description = t('report:log.description');
    const section = {key: 'log', iconName: 'list', description};
    return {...createSection(t, section, [block])[0], startsPage: true};
  }

  return mapInChunks(
    model.months.filter(month => month.workedDayCount > 0),
    (month, index) => {
      const block = createLogBlock(month);
      return renderBlock(index === 0 ? addHeading(block) : block);
    },
    {chunkSize: MONTHS_PER_CHUNK, onProgress},
  );
}

/** Resolves the report as one HTML document with no script and no resource. */
export async function renderReportHtml(model, localizer, onProgress) {
  const {language, direction} = localizer;
  const sectionBlocks = SECTION_BUILDERS.flatMap(createBlocks =>
    createBlocks(model, localizer),
  ).map(renderBlock);
  const logBlocks = await renderDailyLog(model, localizer, onProgress);
  const view = {
    ...createReportSummary(model, localizer),
    language,
    direction,
    styles: createReportStyles(localizer),
    blocksHtml: [...sectionBlocks, ...logBlocks].join('\n'),
  };
  // Native code takes the HTML as UTF-8, which has no lone surrogates.
  return Mustache.render(PAGE_TEMPLATE, view, REPORT_PARTIALS).toWellFormed();
}
