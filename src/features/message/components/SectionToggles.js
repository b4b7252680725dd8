import { xor } from 'es-toolkit/array';
import Pill from '../../../components/controls/Pill';
import PillBar from '../../../components/controls/PillBar';
import { useLocale } from '../../../i18n/locale';

/** `onChange` receives the new `hiddenSections`. */
const SectionToggles = ({ sections, hiddenSections, onChange }) => {
  const { t } = useLocale();
  return (
    <PillBar>
      {sections.map(section => {
        const isShown = !hiddenSections.includes(section);
        return (
          <Pill
            key={section}
            role="checkbox"
            icon={isShown ? 'check' : 'plus'}
            label={t(`message.sections.${section}`)}
            isSelected={isShown}
            onPress={() => onChange(xor(hiddenSections, [section]))}
          />
        );
      })}
    </PillBar>
  );
};

export default SectionToggles;
