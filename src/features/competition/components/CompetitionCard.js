import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/controls/IconButton';
import Card from '../../../components/display/Card';
import { useOverlay } from '../../../components/overlay/overlayContext';
import AppText from '../../../components/text/AppText';
import IconText from '../../../components/text/IconText';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';
import { useCompetitionActions } from '../useCompetitionActions';
import SummaryCard from './SummaryCard';

const CompetitionCard = ({ competition, isNext }) => {
  const { t, formatDate } = useLocale();
  const { showMenu } = useOverlay();
  const { openCompetition, getMenuItems } = useCompetitionActions();
  const { id, name, date, courseName, attendingCount, participantCount, openTaskCount } =
    competition;

  const subtitle = joinDetails(formatDate(date), courseName);
  const facts = [
    {
      icon: 'account-group-outline',
      text: t('competition.attendingCount', { attendingCount, participantCount }),
    },
    {
      icon: 'checkbox-marked-outline',
      text: t('competition.openTaskCount', { count: openTaskCount }),
    },
    competition.isImportedCopy && { icon: 'tray-arrow-down', text: t('competition.importedCopy') },
  ].filter(Boolean);
  const handleMenu = () => showMenu({ title: name, items: getMenuItems(competition) });
  const cardProps = {
    label: name,
    accessibilityHint: joinDetails(subtitle, ...facts.map(fact => fact.text)),
    onPress: () => openCompetition(id),
    onLongPress: handleMenu,
  };

  return (
    <View>
      {isNext ? (
        <SummaryCard
          competition={competition}
          facts={facts}
          factsStyle={styles.menuClearance}
          {...cardProps}
        />
      ) : (
        <Card {...cardProps}>
          <View>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="detail" color="secondaryText">
              {subtitle}
            </AppText>
          </View>
          <View style={[styles.facts, styles.menuClearance]}>
            {facts.map(fact => (
              <IconText key={fact.icon} {...fact} />
            ))}
          </View>
        </Card>
      )}
      <IconButton
        icon="dots-vertical"
        color="secondaryText"
        label={t('common.menuFor', { name })}
        onPress={handleMenu}
        style={styles.menuButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  menuClearance: { paddingRight: spacing.xxl },
  menuButton: { position: 'absolute', right: spacing.xxs, bottom: spacing.xs },
});

export default memo(CompetitionCard);
