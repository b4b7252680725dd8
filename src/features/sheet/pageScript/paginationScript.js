/**
 * Defines `freezeColumnWidths()` and `insertPageBreaks()`. WebKit, which prints on iOS, neither
 * repeats a table's header nor keeps a row on one page, so each table is split into one table per
 * page. A block, which is a row or a note, with the class "continued" stays on the page of the
 * block before it, unless together they exceed a page.
 */
export const PAGINATION_SCRIPT = `
const freezeColumnWidths = () => {
  const cells = findAll('th');
  const widths = cells.map(cell => cell.getBoundingClientRect().width);
  cells.forEach((cell, index) => { cell.style.width = widths[index] + 'px'; });
  body.classList.add('fixed-columns');
};

const splitSectionAt = block => {
  const section = block.closest('section');
  const siblings = Array.from(block.parentNode.children);
  if (block === siblings[0]) {
    return section;
  }
  const continuation = section.cloneNode(true);
  const container = continuation.querySelector('tbody') || continuation;
  container.textContent = '';
  siblings.slice(siblings.indexOf(block)).forEach(sibling => container.appendChild(sibling));
  return body.insertBefore(continuation, section.nextSibling);
};

const insertPageHeader = (section, pageNumber) => {
  const header = document.createElement('p');
  header.className = 'page-header';
  header.textContent = document.title + ' (' + pageNumber + ')';
  return body.insertBefore(header, section);
};

const insertPageBreaks = () => {
  let pageStart = body;
  let pageNumber = 1;
  let groupStart = null;
  const exceedsPage = block =>
    block.getBoundingClientRect().bottom - pageStart.getBoundingClientRect().top > PAGE_HEIGHT;
  const startPageAt = block => {
    pageNumber += 1;
    pageStart = insertPageHeader(splitSectionAt(block), pageNumber);
    groupStart = null;
  };
  findAll('tbody tr, .note').slice(1).forEach(block => {
    const isContinued = block.classList.contains('continued');
    if (!isContinued) {
      groupStart = block;
    }
    if (groupStart && exceedsPage(block)) {
      startPageAt(groupStart);
    }
    if (isContinued && exceedsPage(block)) {
      startPageAt(block);
    }
  });
};
`;
