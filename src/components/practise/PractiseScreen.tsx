import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {useLook} from '../../hooks/useLook';
import {usePractice, type Round} from '../../hooks/usePractice';
import {useServices} from '../../hooks/useServices';
import {createDealer} from '../../techniques/questionSets';
import type {Level, SlipId} from '../../types/curriculum';
import type {ScreenProps} from '../../types/routes';
import {practiceOffer, suggestedLevel} from '../../utils/levels';
import {fadeAfter, startTurn} from '../../utils/turn';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {SwitchRow} from '../common/SwitchRow';
import {Frame} from '../layout/Frame';
import {Header} from '../layout/Header';
import {LevelPicker} from './LevelPicker';
import {PracticeBody} from './PracticeBody';

interface Choices {
  /** Null leaves the level to the app. */
  chosen: Level | null;
  /** How far Guide me has faded, or null while it is off. */
  fade: number | null;
}

export function PractiseScreen({navigation, route}: ScreenProps<'Practise'>) {
  const {t} = useTranslation();
  const {store, newSeed} = useServices();
  const {target} = useLook();
  const {techniqueId, guided, slip: slipToPractise} = route.params;
  const [deal] = useState(() => createDealer(newSeed()));
  const [choices, setChoices] = useState<Choices>({
    // Most slips need a carry or another catch that warm-up leaves out.
    chosen: slipToPractise ? 'standard' : null,
    fade: guided ? 0 : null,
  });

  function roundFor(
    {chosen, fade}: Choices,
    slip: SlipId | undefined = slipToPractise,
  ): Round {
    const level = chosen ?? suggestedLevel(store.get().learner, techniqueId);
    return {level, turn: startTurn(deal({techniqueId, level, slip}), fade)};
  }
  function choose(changed: Partial<Choices>): Choices {
    setChoices({...choices, ...changed});
    return {...choices, ...changed};
  }

  const practice = usePractice(
    () => roundFor(choices),
    ({turn, attempts = []}) => {
      const {fade} = choices;
      const wasSolved =
        fade !== null && attempts.some(attempt => attempt.correct);
      const slip = attempts.find(attempt => attempt.slip)?.slip;
      return roundFor(
        wasSolved ? choose({fade: fadeAfter(fade, turn)}) : choices,
        slip,
      );
    },
  );
  const {round, begin, setRound, entry} = practice;

  const chooseLevel = useLatestCallback((chosen: Level | null) =>
    begin(roundFor(choose({chosen}))),
  );
  const setGuided = useLatestCallback((isOn: boolean) => {
    const {fade} = choose({fade: isOn ? 0 : null});
    entry.clear();
    setRound({
      ...round,
      turn: startTurn(round.turn.question, fade, round.turn),
      verdict: undefined,
    });
  });

  // Neither changes from one question to the next, so neither is drawn again.
  const header = useMemo(
    () => (
      <Header
        title={t('technique.practise')}
        subtitle={t(`techniques.${techniqueId}.name`)}>
        <LevelPicker
          level={round.level}
          chosen={choices.chosen}
          onChoose={chooseLevel}
        />
      </Header>
    ),
    [t, techniqueId, round.level, choices.chosen, chooseLevel],
  );
  const isGuided = choices.fade !== null;
  const guideSwitch = useMemo(
    () => (
      <SwitchRow
        icon="compass-outline"
        title={t('practise.guide')}
        isOn={isGuided}
        onChange={setGuided}
        style={{minHeight: target}}
      />
    ),
    [t, isGuided, setGuided, target],
  );

  const offer =
    round.level === 'standard' &&
    practiceOffer(store.get().learner, techniqueId);
  return (
    <Frame>
      {header}
      <PracticeBody {...practice}>
        {guideSwitch}
        {offer && (
          <ListRow
            isMarked
            lead={
              <Icon
                name={offer === 'test' ? 'timer-outline' : 'signal-cellular-3'}
              />
            }
            title={t(`practise.offers.${offer}.title`)}
            detail={t(`practise.offers.${offer}.detail`)}
            onPress={() =>
              offer === 'test'
                ? navigation.replace('Test', {techniqueId})
                : chooseLevel('stretch')
            }
          />
        )}
      </PracticeBody>
    </Frame>
  );
}
