import type {ComponentProps, ReactNode} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {SCRIM} from '../../config/palettes';
import {RADIUS, SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {Scroll} from '../common/Scroll';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';

interface DialogueProps extends ComponentProps<typeof ButtonRow> {
  title: string;
  text?: string;
  onClose(): void;
  children?: ReactNode;
}

/** Drawn by the app, so that it takes the theme and a timeout can close it. */
export function Dialogue({
  title,
  text,
  buttons,
  onClose,
  children,
}: DialogueProps) {
  const {paneWidth, height, zoom} = useLook();
  const size = {
    width: Math.min(paneWidth, 380 * zoom),
    maxHeight: height - SPACE.xl,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}>
      <View style={[styles.scrim, shapes.centred]}>
        <Card style={[styles.card, size]}>
          <Scroll style={styles.scroll} contentContainerStyle={styles.words}>
            <Text role="heading" size="lead" weight="bold" centred>
              {title}
            </Text>
            {text !== undefined && <Text centred>{text}</Text>}
            {children}
          </Scroll>
          <ButtonRow buttons={buttons} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: SCRIM},
  card: {padding: SPACE.l, gap: SPACE.l},
  // Keeps the focus ring clear of the words.
  scroll: {margin: -SPACE.s, borderRadius: RADIUS.well},
  words: {padding: SPACE.s},
});
