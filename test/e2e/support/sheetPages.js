// Measurements of a sheet that is loaded in `page`.

export const countPdfPages = async page => {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
};

export const getFontSize = page =>
  page.locator('body').evaluate(body => parseFloat(getComputedStyle(body).fontSize));

/** Returns those of `texts` that occur on the sheet with a line break inside. */
export const listWrappedTexts = (page, texts) =>
  page.locator('h1, h2, p').evaluateAll((paragraphs, searchTexts) => {
    const listCharacterTops = node => {
      if (node.nodeType !== Node.TEXT_NODE) {
        return [...node.childNodes].flatMap(listCharacterTops);
      }
      return Array.from({ length: node.length }, (_character, index) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        return range.getBoundingClientRect().top;
      });
    };
    return paragraphs.flatMap(paragraph => {
      const tops = listCharacterTops(paragraph);
      const fontSize = parseFloat(getComputedStyle(paragraph).fontSize);
      return searchTexts.filter(text => {
        const start = paragraph.textContent.indexOf(text);
        return start >= 0 && tops[start + text.length - 1] - tops[start] > fontSize / 2;
      });
    });
  }, texts);

/** Returns the text of each element whose content is wider than it. */
export const listOverflowingTexts = page =>
  page
    .locator('header, section, td, p')
    .evaluateAll(elements =>
      elements
        .filter(element => element.scrollWidth > element.clientWidth + 1)
        .map(element => element.textContent),
    );

/** Returns the texts of the first column of each table. */
export const listFirstColumns = page =>
  page
    .locator('tbody')
    .evaluateAll(bodies => bodies.map(body => [...body.rows].map(row => row.cells[0].textContent)));
