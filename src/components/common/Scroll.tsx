import type {Ref} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {useLook} from '../../hooks/useLook';

interface ScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scrolling column. It takes focus, so that a keyboard can scroll it too. */
export function Scroll({contentContainerStyle, ...rest}: ScrollProps) {
  const {gap} = useLook();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      alwaysBounceVertical={false}
      contentContainerStyle={[{gap}, contentContainerStyle]}
      {...rest}
    />
  );
}
