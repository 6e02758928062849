import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLook} from '../../hooks/useLook';
import {useObserved} from '../../hooks/useObserved';
import {useSetting} from '../../hooks/useSetting';
import type {Observable} from '../../utils/observable';
import {secondsLeft, type TimedRun} from '../../utils/timedRun';
import {writeClock} from '../../utils/timeLimits';
import {Icon} from '../common/Icon';
import {Meter} from '../common/Meter';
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
  const {zoom} = useLook();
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
        <Icon name="timer-outline" tone={tone} size={20} />
        <View>
          <Text
            weight="bold"
            tone={tone === 'bad' ? tone : 'ink'}
            fixed
            centred>
            {time}
          </Text>
          {/* Wider than any time, so the pill keeps still as the digits change. */}
          <Meter
            progress={left / limit}
            tone={tone}
            width={40 * zoom}
            height={3}
          />
        </View>
      </Pill>
    )
  );
}
