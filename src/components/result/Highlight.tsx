import {StyleSheet} from 'react-native';
import type {IconName} from '../../config/icons';
import type {Tone} from '../../config/palettes';
import {SPACE} from '../../config/scales';
import {Icon} from '../common/Icon';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';
import {Well} from '../common/Well';

interface HighlightProps {
  icon: IconName;
  tone?: Tone;
  text: string;
}

/** One line of news under a score. */
export function Highlight({icon, tone, text}: HighlightProps) {
  return (
    <Well style={[shapes.row, shapes.centred, styles.line]}>
      <Icon name={icon} tone={tone} size={20} />
      <Text weight="medium" style={shapes.shrink}>
        {text}
      </Text>
    </Well>
  );
}

const styles = StyleSheet.create({line: {marginTop: SPACE.xs}});
