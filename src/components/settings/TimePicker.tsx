import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLook} from '../../hooks/useLook';
import {RoundButton} from '../common/RoundButton';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';
import {Dialogue} from '../feedback/Dialogue';

const DIALS = [
  {name: 'hour', size: 24, step: 1},
  {name: 'minutes', size: 60, step: 5},
] as const;

interface TimePickerProps {
  /** HH:mm */
  time: string;
  onChoose(time: string): void;
  onClose(): void;
}

export function TimePicker({time, onChoose, onClose}: TimePickerProps) {
  const {t} = useTranslation();
  const {zoom} = useLook();
  const [parts, setParts] = useState(time.split(':'));
  useAnnouncement(parts.join(':'));

  function dial(index: 0 | 1) {
    const {name, size, step} = DIALS[index];
    function turn(by: number) {
      const turned = `${(Number(parts[index]) + by + size) % size}`.padStart(
        2,
        '0',
      );
      setParts(parts.map((part, i) => (i === index ? turned : part)));
    }
    return (
      <View style={[shapes.centred, {width: 72 * zoom}]}>
        <RoundButton
          icon="plus"
          label={t(`settings.${name}.later`)}
          onPress={() => turn(step)}
        />
        <Text size="hero" weight="bold" fixed>
          {parts[index]}
        </Text>
        <RoundButton
          icon="minus"
          label={t(`settings.${name}.earlier`)}
          onPress={() => turn(-step)}
        />
      </View>
    );
  }
  function confirm() {
    onChoose(parts.join(':'));
    onClose();
  }

  return (
    <Dialogue
      title={t('settings.reminderTime')}
      onClose={onClose}
      buttons={[
        {label: t('common.cancel'), onPress: onClose},
        {label: t('common.done'), kind: 'main', onPress: confirm},
      ]}>
      <View style={[shapes.row, shapes.centred]}>
        {dial(0)}
        <Text aria-hidden size="hero" weight="bold" fixed>
          :
        </Text>
        {dial(1)}
      </View>
    </Dialogue>
  );
}
