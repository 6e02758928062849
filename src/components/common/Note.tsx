import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {IconName} from '../../config/icons';
import type {Tone} from '../../config/palettes';
import {Card} from './Card';
import {Icon} from './Icon';
import {Prose} from './Prose';
import {shapes} from './surfaces';
import {Text} from './Text';

interface NoteProps {
  icon: IconName;
  /** Colours the icon and the edge, for a note that should stand out. */
  tone?: Tone;
  title: string;
  text?: string;
  children?: ReactNode;
}

export function Note({icon, tone, title, text, children}: NoteProps) {
  return (
    <Card edge={tone}>
      <View style={shapes.row}>
        <Icon name={icon} tone={tone} />
        <Text weight="bold" style={shapes.fill}>
          {title}
        </Text>
      </View>
      {text !== undefined && <Prose>{text}</Prose>}
      {children}
    </Card>
  );
}
