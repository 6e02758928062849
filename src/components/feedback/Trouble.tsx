import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {useLook} from '../../hooks/useLook';
import {ButtonRow} from '../common/ButtonRow';
import {Note} from '../common/Note';
import {shapes} from '../common/surfaces';
import {Screen} from '../layout/Screen';

interface TroubleProps extends ComponentProps<typeof ButtonRow> {
  title: string;
  text: string;
}

/** A whole screen that says what has gone wrong and offers a way on. */
export function Trouble({title, text, buttons}: TroubleProps) {
  const {gap} = useLook();
  return (
    <Screen header={null}>
      <View role="alert" style={[shapes.tall, {gap}]}>
        <Note icon="alert-circle-outline" title={title} text={text} />
        <ButtonRow buttons={buttons} />
      </View>
    </Screen>
  );
}
