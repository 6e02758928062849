import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLook} from '../../hooks/useLook';
import {ButtonRow} from '../common/ButtonRow';
import {Note} from '../common/Note';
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
      <View role="alert" style={[styles.middle, {gap}]}>
        <Note icon="alert-circle-outline" title={title} text={text} />
        <ButtonRow buttons={buttons} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: {flexGrow: 1, justifyContent: 'center'},
});
