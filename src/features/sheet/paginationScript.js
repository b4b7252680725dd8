/** Slightly below the printable 273 mm, because print layout rounds differently. */
const CONTENT_HEIGHT_MM = 266;
/** Android's web view does not draw text below 8 px, which the smallest text reaches here. */
const MIN_FONT_SIZE_PX = 10;

/**
 * Runs in the web view that prints a sheet. WebKit, which prints on iOS, neither repeats a table's
 * header nor keeps a row on one page, so this splits each table into one table per page. It is
 * source text because Hermes does not keep the source of a function.
 */
export const PAGINATION_SCRIPT = `
const PAGE_HEIGHT = ${CONTENT_HEIGHT_MM} * 96 / 25.4;
const getTop = element => element.getBoundingClientRect().top;
const getBottom = element => element.getBoundingClientRect().bottom;

const shrinkToOnePage = body => {
  let fontSize = parseFloat(getComputedStyle(body).fontSize);
  while (body.offsetHeight > PAGE_HEIGHT && fontSize > ${MIN_FONT_SIZE_PX}) {
    fontSize -= 0.5;
    body.style.fontSize = fontSize + 'px';
  }
};

const splitSectionAt = row => {
  const section = row.closest('section');
  if (row.sectionRowIndex === 0) {
    return section;
  }
  const movedRows = Array.from(row.parentNode.rows).slice(row.sectionRowIndex);
  const continuation = section.cloneNode(true);
  continuation.querySelector('tbody').textContent = '';
  continuation.querySelector('tbody').append(...movedRows);
  section.after(continuation);
  return continuation;
};

const insertPageHeader = (section, pageNumber) => {
  const header = document.createElement('p');
  header.className = 'page-header';
  header.textContent = document.title + ' (' + pageNumber + ')';
  section.before(header);
  return header;
};

const insertPageBreaks = body => {
  const rows = Array.from(body.querySelectorAll('tbody tr'));
  let pageTop = getTop(body);
  let pageNumber = 1;
  rows.forEach((row, index) => {
    // The notes stay on the page of the last row.
    const bottom = getBottom(index === rows.length - 1 ? body : row);
    if (bottom - pageTop > PAGE_HEIGHT) {
      pageNumber += 1;
      pageTop = getTop(insertPageHeader(splitSectionAt(row), pageNumber));
    }
  });
};

document.addEventListener('DOMContentLoaded', () => {
  const { body } = document;
  if (body.classList.contains('single-page')) {
    shrinkToOnePage(body);
  }
  insertPageBreaks(body);
});
`;
