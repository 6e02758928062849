import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {waysToWork} from '../../techniques/questions';
import {readSum} from '../../techniques/readSum';
import {wordingOf} from '../../techniques/wording';
import type {Question} from '../../types/questions';
import type {Navigation} from '../../types/routes';
import {Heading} from '../common/Heading';
import {Note} from '../common/Note';
import {TechniqueRow} from '../common/TechniqueRow';

interface SumWaysProps {
  typed: string;
}

/** The techniques that fit a typed sum, or the reason why none does. */
export function SumWays({typed}: SumWaysProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  const read = readSum(typed, t('formats.thousandsMark'));
  const isFault = typeof read === 'string';
  const {ways = [], check} = isFault ? {} : waysToWork(read);
  const message = isFault
    ? t(`mySum.faults.${read}`)
    : t(ways.length > 0 ? 'mySum.fits' : 'mySum.noFit', {
        count: ways.length,
        sum: wordingOf(read).prompt,
      });
  useAnnouncement(message);

  const row = ({techniqueId, sum}: Question, detail: string) => (
    <TechniqueRow
      key={techniqueId}
      techniqueId={techniqueId}
      detail={detail}
      isMarked={techniqueId === ways[0]?.techniqueId}
      onPress={() => navigate('Working', {techniqueId, sum})}
    />
  );
  return (
    <>
      {ways.length > 0 ? (
        <Heading>{message}</Heading>
      ) : (
        <Note
          icon="information-outline"
          tone="action"
          title={t('mySum.cannot')}
          text={message}
        />
      )}
      {ways.map((way, i) => {
        const steps = t('mySum.steps', {count: way.steps.length});
        return row(
          way,
          i === 0 && ways.length > 1
            ? `${t('mySum.leastWork')} · ${steps}`
            : steps,
        );
      })}
      {check && row(check, t('mySum.checkOnly'))}
    </>
  );
}
