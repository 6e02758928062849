import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pie} from 'react-native-progress';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLook} from '../../hooks/useLook';
import {useObserved} from '../../hooks/useObserved';
import {useSetting} from '../../hooks/useSetting';
import type {Observable} from '../../utils/observable';
import {secondsLeft, type TimedRun} from '../../utils/timedRun';
import {writeClock} from '../../utils/timeLimits';
import {Pill} from '../common/Pill';
import {Text} from '../common/Text';

/** The seconds left at which a screen reader speaks up. */
const WARNINGS = [10, 30, 60] as const;

interface CountdownProps {
  run: Observable<TimedRun>;
}

/** The only component that a tick of the clock re-renders. */
export function Countdown({run}: CountdownProps) {
  const {t} = useTranslation();
  const {palette, zoom} = useLook();
  const [isHidden] = useSetting('hideCountdown');
  const left = useObserved(run, secondsLeft);
  const limit = run.get().limitMs / 1000;
  const warning = WARNINGS.find(seconds => left <= seconds && seconds < limit);
  useAnnouncement(
    !isHidden &&
      warning !== undefined &&
      t('question.secondsLeft', {n: warning}),
  );

  const tone = warning === WARNINGS[0] ? 'bad' : 'action';
  const time = writeClock(left);
  return (
    !isHidden && (
      <Pill
        role="timer"
        testID="countdown"
        label={t('question.timeLeft', {time})}>
        <View aria-hidden>
          <Pie
            progress={left / limit}
            size={18 * zoom}
            color={palette[tone]}
            animated={false}
          />
        </View>
        {/* Fredoka's digits differ in width, so the box is fixed. */}
        <Text
          weight="bold"
          tone={tone === 'bad' ? tone : 'ink'}
          fixed
          centred
          style={{width: 40 * zoom}}>
          {time}
        </Text>
      </Pill>
    )
  );
}
