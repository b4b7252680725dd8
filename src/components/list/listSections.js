// A List with sections holds each heading as one more item of its flat `data`.
import SectionHeading from '../text/SectionHeading';

/** Returns a heading item followed by `items`, or an empty array when `items` is empty. */
export const buildListSection = (sectionTitle, items) =>
  items.length === 0 ? [] : [{ id: sectionTitle, sectionTitle }, ...items];

/** Returns a List's `renderItem` that renders the headings, and passes other items to `renderRow`. */
export const createSectionRenderer =
  renderRow =>
  ({ item, index }) =>
    item.sectionTitle ? <SectionHeading title={item.sectionTitle} /> : renderRow({ item, index });
