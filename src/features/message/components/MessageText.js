import { memo } from 'react';
import { View } from 'react-native';
import List from '../../../components/list/List';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';

const Paragraph = memo(({ text }) => {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.paragraph}>
      <AppText>{text}</AppText>
    </View>
  );
});

const renderParagraph = ({ item }) => <Paragraph text={item} />;

/** The read-only message under `header`. Each paragraph is a row, so a long one is virtualised. */
const MessageText = ({ message: { subject, paragraphs }, header }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  return (
    <List
      data={paragraphs}
      renderItem={renderParagraph}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.subject}>
            <AppText variant="label" color="secondaryText">
              {t('message.subject')}
            </AppText>
            <AppText variant="bodyStrong" selectable>
              {subject}
            </AppText>
          </View>
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={<View />}
      ListFooterComponentStyle={styles.bottomEdge}
    />
  );
};

const buildStyles = colors => ({
  header: { gap: spacing.sm },
  subject: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.raisedSurface,
  },
  paragraph: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    backgroundColor: colors.raisedSurface,
  },
  bottomEdge: {
    height: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.raisedSurface,
  },
});

export default MessageText;
