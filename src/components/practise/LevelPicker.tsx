import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LEVELS, type Level} from '../../types/curriculum';
import {Icon} from '../common/Icon';
import {Pill} from '../common/Pill';
import {Text} from '../common/Text';
import {ChoiceDialogue} from '../feedback/ChoiceDialogue';

const LEVEL_ICONS = {
  'warm-up': 'signal-cellular-1',
  standard: 'signal-cellular-2',
  stretch: 'signal-cellular-3',
} as const;

interface LevelPickerProps {
  level: Level;
  /** Null leaves the level to the app. */
  chosen: Level | null;
  onChoose(level: Level | null): void;
}

export function LevelPicker({level, chosen, onChoose}: LevelPickerProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`levels.${level}.name`);
  return (
    <>
      <Pill
        label={`${t('levels.title')}: ${name}`}
        onPress={() => setIsOpen(true)}>
        <Icon name={LEVEL_ICONS[level]} size={18} />
        <Text weight="bold" fixed>
          {name}
        </Text>
      </Pill>
      {isOpen && (
        <ChoiceDialogue
          title={t('levels.title')}
          choices={[null, ...LEVELS].map(value => ({
            value,
            title: t(`levels.${value ?? 'automatic'}.name`),
            detail: t(`levels.${value ?? 'automatic'}.detail`),
          }))}
          chosen={chosen}
          onChoose={onChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
