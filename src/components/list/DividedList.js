import { View } from 'react-native';
import { useStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import List from './List';
import { createSectionRenderer } from './listSections';

const isRow = item => item !== undefined && !item.sectionTitle;

/** A List whose rows share one card, with dividers. A section heading starts a new card. */
const DividedList = ({ data, renderItem, ...listProps }) => {
  const styles = useStyles(buildStyles);

  const renderRow = ({ item, index }) => (
    <View
      style={[
        styles.row,
        !isRow(data[index - 1]) && styles.first,
        !isRow(data[index + 1]) && styles.last,
      ]}
    >
      {renderItem({ item, index })}
    </View>
  );

  return (
    <List
      data={data}
      renderItem={createSectionRenderer(renderRow)}
      ItemSeparatorComponent={null}
      {...listProps}
    />
  );
};

const buildStyles = colors => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});

export default DividedList;
