import { uniq } from 'es-toolkit/array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChoiceRow from '../../../components/controls/ChoiceRow';
import Pill from '../../../components/controls/Pill';
import AppText from '../../../components/text/AppText';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';

/** One of the `choices` of useStandardPrizes, with its ranks or the holes of one course. */
const StandardPrizeChoice = ({ choice }) => {
  const { t } = useLocale();
  const { key, label, quantity, isListed, isSelected, numberChoices, onToggle } = choice;
  const [courseIndex, setCourseIndex] = useState(0);
  const courseNames = uniq(numberChoices.map(({ courseName }) => courseName));
  const listChoices = name => numberChoices.filter(({ courseName }) => courseName === name);

  const renderCourse = (name, index) => (
    <Pill
      key={name}
      role="radio"
      label={name}
      aria-label={`${label}: ${name}`}
      icon={listChoices(name).some(hole => hole.isSelected) ? 'check' : undefined}
      isSelected={index === courseIndex}
      onPress={() => setCourseIndex(index)}
    />
  );
  return (
    <View>
      <ChoiceRow
        role="checkbox"
        label={label}
        detail={isListed ? t('prize.alreadyListed') : t(`prize.meanings.${key}`, { quantity })}
        isSelected={isSelected}
        onPress={onToggle}
      />
      {numberChoices.length > 0 && (
        <View style={styles.question}>
          <AppText variant="label" color="secondaryText">
            {t(`prize.questions.${key}`)}
          </AppText>
          {courseNames.length > 1 && (
            <View style={styles.numbers}>{courseNames.map(renderCourse)}</View>
          )}
          <View style={styles.numbers}>
            {listChoices(courseNames[courseIndex]).map(numberChoice => (
              <Pill
                key={numberChoice.label}
                role="checkbox"
                label={String(numberChoice.number)}
                aria-label={numberChoice.label}
                isSelected={numberChoice.isSelected}
                isDisabled={numberChoice.isListed}
                onPress={numberChoice.onToggle}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  question: { gap: spacing.xs, padding: spacing.sm },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
});

export default StandardPrizeChoice;
