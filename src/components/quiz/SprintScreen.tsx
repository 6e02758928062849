import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SPRINT_SEC} from '../../config/rules';
import {useAttemptMaker} from '../../hooks/useAttemptMaker';
import {useServices} from '../../hooks/useServices';
import {sprintQuestions} from '../../techniques/questionSets';
import type {ScreenProps} from '../../types/routes';
import {isCorrect} from '../../utils/answerEntry';
import {givenAnswer} from '../../utils/givenAnswer';
import {recordSprint} from '../../utils/learner';
import {mixTechniques} from '../../utils/review';
import type {TimedAnswer, TimedRun} from '../../utils/timedRun';
import {Icon} from '../common/Icon';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';
import {TimedQuiz} from './TimedQuiz';

export function SprintScreen({navigation, route}: ScreenProps<'Sprint'>) {
  const {t} = useTranslation();
  const {store, newSeed} = useServices();
  const attemptAt = useAttemptMaker('practice');
  const {topic} = route.params;
  const [{questionAt, bestBefore}] = useState(() => {
    const {learner} = store.get();
    const techniqueIds = topic === 'mix' ? mixTechniques(learner) : [topic];
    return {
      questionAt: sprintQuestions(techniqueIds, newSeed()),
      bestBefore: learner.awards.sprintBests[topic] ?? 0,
    };
  });

  function finish(run: TimedRun) {
    const attempts = run.answers.map((answer, i) =>
      attemptAt(questionAt(i), answer),
    );
    store.update(
      recordSprint(
        topic,
        attempts.filter(({answerGiven}) => answerGiven),
      ),
    );
    const answers = attempts.map((each, i) => givenAnswer(questionAt(i), each));
    navigation.replace('SprintResult', {topic, bestBefore, answers});
  }

  function renderStatus(answers: TimedAnswer[]) {
    const right = answers.filter(({entry}, i) =>
      isCorrect(questionAt(i), entry),
    );
    return (
      <View style={shapes.row}>
        <Icon name="lightning-bolt" />
        <Text size="lead" weight="bold" fixed style={shapes.fill}>
          {t('sprint.right', {n: right.length})}
        </Text>
        <Text tone="inkSoft" fixed>
          {t('sprint.best', {n: bestBefore})}
        </Text>
      </View>
    );
  }

  return (
    <TimedQuiz
      mode="sprint"
      title={t('sprint.title')}
      limitSec={SPRINT_SEC}
      questionAt={questionAt}
      renderStatus={renderStatus}
      onFinish={finish}
    />
  );
}
