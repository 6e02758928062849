import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLook} from '../../hooks/useLook';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {Dialogue} from './Dialogue';

interface ChoiceDialogueProps<Value> {
  title: string;
  choices: {value: Value; title: string; detail?: string}[];
  chosen: Value;
  onChoose(value: Value): void;
  onClose(): void;
}

export function ChoiceDialogue<Value>({
  title,
  choices,
  chosen,
  onChoose,
  onClose,
}: ChoiceDialogueProps<Value>) {
  const {t} = useTranslation();
  const {gap} = useLook();
  return (
    <Dialogue
      title={title}
      onClose={onClose}
      buttons={[{label: t('common.cancel'), onPress: onClose}]}>
      <View role="radiogroup" aria-label={title} style={{gap}}>
        {choices.map(({value, ...words}) => (
          <ListRow
            key={words.title}
            role="radio"
            aria-checked={value === chosen}
            isMarked={value === chosen}
            end={
              <Icon
                name={value === chosen ? 'check-circle' : 'circle-outline'}
              />
            }
            onPress={() => {
              onChoose(value);
              onClose();
            }}
            {...words}
          />
        ))}
      </View>
    </Dialogue>
  );
}
