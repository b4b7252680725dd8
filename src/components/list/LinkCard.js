import Card from '../display/Card';
import LinkRow from './LinkRow';

/** A LinkRow in a card of its own. */
const LinkCard = rowProps => (
  <Card isPadded={false}>
    <LinkRow {...rowProps} />
  </Card>
);

export default LinkCard;
