import type {ReactNode, Ref} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {useLook} from '../../hooks/useLook';
import {Scroll} from '../common/Scroll';
import {shapes} from '../common/surfaces';
import {Frame} from './Frame';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Follows the children, or stands beside them where there are two panes. */
  second?: ReactNode;
  /** Stays in view beneath the children. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  header,
  children,
  second,
  footer,
  scrollRef,
}: ScreenProps) {
  const {isWide, gap, margin, paneWidth} = useLook();
  return (
    <Frame>
      {header}
      <View style={[styles.panes, {gap: margin}]}>
        <View style={{gap, width: paneWidth}}>
          <Scroll
            ref={scrollRef}
            style={shapes.fill}
            contentContainerStyle={styles.content}>
            {children}
            {!isWide && second}
          </Scroll>
          {footer}
        </View>
        {isWide && second && (
          <Scroll style={shapes.fill} contentContainerStyle={styles.content}>
            {second}
          </Scroll>
        )}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
  content: {flexGrow: 1},
});
