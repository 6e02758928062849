import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {AccessibilityInfo, StatusBar, useWindowDimensions} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {PALETTES} from '../../config/palettes';
import {LookContext, type Look} from '../../hooks/useLook';
import {useServices} from '../../hooks/useServices';
import {useSetting} from '../../hooks/useSetting';
import {sizesFor} from '../../utils/sizes';

interface LookProviderProps {
  children: ReactNode;
}

export function LookProvider({children}: LookProviderProps) {
  const {textScale = 1} = useServices();
  const [theme] = useSetting('theme');
  const {fontScale} = useWindowDimensions();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const width = frame.width - insets.left - insets.right;
  const height = frame.height - insets.top - insets.bottom;

  const [isStill, setIsStill] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsStill);
    const watch = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsStill,
    );
    return () => watch.remove();
  }, []);

  const look = useMemo<Look>(() => {
    const sizes = sizesFor(width, height);
    const readerScale = fontScale * textScale;
    const isCramped = sizes.paneWidth / readerScale < 240;
    return {
      ...sizes,
      palette: PALETTES[theme],
      readerScale,
      textScale,
      isCramped,
      isStill,
    };
  }, [width, height, theme, fontScale, textScale, isStill]);
  return (
    <LookContext value={look}>
      <StatusBar
        barStyle={theme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </LookContext>
  );
}
