import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactNode,
} from 'react';
import {View, type ScrollView} from 'react-native';
import {SPACE} from '../../../config/scales';
import {Scroll} from '../Scroll';
import {shapes} from '../surfaces';

const ReportNewest = createContext<(height: number) => void>(() => {});

interface NotesProps {
  children: ReactNode;
}

/** Feedback and hints scroll in the space that is left, so that no key moves. */
export function Notes({children}: NotesProps) {
  const scroll = useRef<ScrollView>(null);
  const heights = useRef({all: 0, newest: 0});
  const follow = useCallback((measured: Partial<typeof heights.current>) => {
    const {all, newest} = Object.assign(heights.current, measured);
    scroll.current?.scrollTo({
      y: Math.max(0, all - newest - SPACE.l),
      animated: false,
    });
  }, []);
  const followNewest = useCallback(
    (newest: number) => follow({newest}),
    [follow],
  );

  return (
    <Scroll
      ref={scroll}
      style={shapes.fill}
      onContentSizeChange={(_, all) => follow({all})}>
      <ReportNewest value={followNewest}>{children}</ReportNewest>
    </Scroll>
  );
}

/** The last thing in the notes. If it is too tall to fit, its start is shown. */
export function Newest({children}: NotesProps) {
  const report = useContext(ReportNewest);
  return (
    <View onLayout={event => report(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}
