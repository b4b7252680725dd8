import { FIT_SCRIPT } from './fitScript';
import { PAGINATION_SCRIPT } from './paginationScript';
import { PHRASE_SCRIPT } from './phraseScript';

/** Slightly below the printable 273 mm, because print layout rounds differently. */
const CONTENT_HEIGHT_MM = 266;

/**
 * Lays a sheet out in the web view that prints it, where text can be measured. It is source text
 * because Hermes does not keep the source of a function. Babel does not transform it, so it and
 * its parts are limited to ES2015, which old Android web views run.
 */
export const PAGE_SCRIPT = `
document.addEventListener('DOMContentLoaded', () => {
const PAGE_HEIGHT = ${CONTENT_HEIGHT_MM} * 96 / 25.4;
const body = document.body;
const findAll = selector => Array.from(body.querySelectorAll(selector));
${PHRASE_SCRIPT}
${FIT_SCRIPT}
${PAGINATION_SCRIPT}
fitPhrases();
const layout = chooseLayout();
applyLayout(layout);
if (layout.isSinglePage) {
  stretchRows();
} else {
  freezeColumnWidths();
  insertPageBreaks();
}
});
`;
