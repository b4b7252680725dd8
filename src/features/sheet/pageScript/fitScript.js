import { MAX_PERSON_NAME_LENGTH } from '../../../domain/rules/limits';

/** Android's web view does not draw text below 8 px, which the smallest text reaches here. */
const MIN_FONT_SIZE_PX = 10;
const MAX_FONT_SIZE_PX = 22;
/** A sheet that exceeds one page at `minSinglePage` takes several pages at `multiPage`. */
const FONT_SIZES_PX = {
  normal: { minSinglePage: 11, multiPage: 14 },
  large: { minSinglePage: 14, multiPage: 19 },
};
/** A cell's items are easier to read on one line, so two columns are tried only below this size. */
const MIN_ONE_LINE_FONT_SIZE_PX = 17;
const MAX_EXTRA_PADDING_EM = 0.8;

/**
 * Defines the steps that fit a sheet to the page:
 *
 * - `fitPhrases()` keeps the longest phrases whole that the page's width allows.
 * - `chooseLayout()` returns the layout with the largest type, on one page if possible.
 * - `applyLayout(layout)` applies it, and gives tables with equal headers equal column widths.
 * - `stretchRows()` shares the unused height of a single page among the rows.
 */
export const FIT_SCRIPT = `
const FONT_SIZES = ${JSON.stringify(FONT_SIZES_PX)}[body.dataset.typeSize];
const FONT_SIZE_STEP = 0.5;

const alignColumns = () => {
  const labels = findAll('th div');
  const getKey = label => label.parentNode.cellIndex + label.closest('tr').textContent;
  const widths = new Map();
  labels.forEach(label => { label.style.minWidth = ''; });
  body.classList.add('min-content');
  labels.forEach(label => {
    widths.set(getKey(label), Math.max(label.offsetWidth, widths.get(getKey(label)) || 0));
  });
  body.classList.remove('min-content');
  labels.forEach(label => { label.style.minWidth = widths.get(getKey(label)) + 'px'; });
};

const applyLayout = layout => {
  body.style.fontSize = layout.fontSize + 'px';
  body.classList.toggle('two-columns', layout.hasTwoColumns);
  alignColumns();
};

const tryLayout = layout => {
  applyLayout(layout);
  return (
    (!layout.isSinglePage || body.offsetHeight <= PAGE_HEIGHT) &&
    findAll('section, h1, p, .item').every(element => element.scrollWidth <= element.clientWidth + 1)
  );
};

const fitPhrases = () => {
  for (let maxLength = ${MAX_PERSON_NAME_LENGTH}; maxLength > 0; maxLength -= 4) {
    markPhrases(maxLength);
    if (tryLayout({ fontSize: ${MIN_FONT_SIZE_PX}, hasTwoColumns: true })) {
      return;
    }
  }
};

const findLargestLayout = (isSinglePage, minFontSize, maxFontSize) => {
  const findFontSize = hasTwoColumns => {
    let fontSize = minFontSize;
    while (fontSize <= maxFontSize && tryLayout({ fontSize, hasTwoColumns, isSinglePage })) {
      fontSize += FONT_SIZE_STEP;
    }
    return fontSize === minFontSize ? 0 : fontSize - FONT_SIZE_STEP;
  };
  const oneLineSize = findFontSize(false);
  const hasSmallItems = oneLineSize < ${MIN_ONE_LINE_FONT_SIZE_PX} && body.querySelector('.item');
  const fontSize = Math.max(oneLineSize, hasSmallItems ? findFontSize(true) : 0);
  return fontSize > 0 ? { fontSize, hasTwoColumns: fontSize > oneLineSize, isSinglePage } : null;
};

const chooseLayout = () =>
  findLargestLayout(true, FONT_SIZES.minSinglePage, ${MAX_FONT_SIZE_PX}) ||
  findLargestLayout(false, ${MIN_FONT_SIZE_PX}, FONT_SIZES.multiPage) ||
  { fontSize: ${MIN_FONT_SIZE_PX}, hasTwoColumns: true, isSinglePage: false };

const stretchRows = () => {
  const rowCount = findAll('tbody tr:not(.row-note)').length;
  const padding = Math.min(
    (PAGE_HEIGHT - body.offsetHeight) / rowCount / 2,
    parseFloat(body.style.fontSize) * ${MAX_EXTRA_PADDING_EM}
  );
  body.style.setProperty('--extra-padding', Math.floor(padding) + 'px');
};
`;
