import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {answerText, promptText, spoken} from '../../i18n/questionText';
import {questionOf} from '../../techniques/questions';
import {nameSlip} from '../../techniques/slips';
import type {GivenAnswer, Navigation} from '../../types/routes';
import {showEntry} from '../../utils/answerEntry';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Springy} from '../common/Springy';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';
import {typeset} from '../common/typeset';
import {Well} from '../common/Well';

const ICON_SIZE = 20;

interface AnswerListProps {
  answers: GivenAnswer[];
}

export function AnswerList({answers}: AnswerListProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  const {target, paneWidth, zoom} = useLook();
  const cell = {size: paneWidth < 340 ? 'small' : 'body', fixed: true} as const;
  const caption = {size: 'small', tone: 'inkSoft', fixed: true} as const;
  const column = [styles.figure, {width: paneWidth * 0.22}];

  function row({techniqueId, sum, entry, isRight}: GivenAnswer, index: number) {
    const question = questionOf(techniqueId, sum);
    const slip = nameSlip(question, entry);
    const nudge = slip && t(`slips.${slip}.nudge`);
    const words = {
      prompt: promptText(t, question),
      yours: entry ? showEntry(entry) : t('result.noAnswer'),
      correct: answerText(question),
    };
    const told = t(isRight ? 'result.rowRight' : 'result.rowWrong', words);
    return (
      <Springy
        key={index}
        testID="answer-row"
        aria-label={spoken(t, [told, nudge, t('result.seeWorking')].join(' '))}
        onPress={() => navigate('Working', {techniqueId, sum})}>
        <View style={[styles.line, {minHeight: target}]}>
          <Icon
            name={isRight ? 'check-circle' : 'close-circle'}
            tone={isRight ? 'good' : 'bad'}
            size={ICON_SIZE}
          />
          <Text weight="medium" style={shapes.fill} {...cell}>
            {typeset(t, words.prompt)}
          </Text>
          <Text
            {...(entry ? cell : caption)}
            tone={isRight ? 'ink' : 'bad'}
            style={column}>
            {typeset(t, words.yours)}
          </Text>
          <Text weight="bold" style={column} {...cell}>
            {typeset(t, words.correct)}
          </Text>
          <Icon name="play-circle-outline" size={ICON_SIZE} />
        </View>
        {nudge && (
          <Well>
            <Text testID="slip" size="small">
              {nudge}
            </Text>
          </Well>
        )}
      </Springy>
    );
  }

  return (
    <Card style={styles.list}>
      <View
        aria-hidden
        style={[styles.line, {paddingRight: ICON_SIZE * zoom + SPACE.xs}]}>
        <Text style={shapes.fill} {...caption}>
          {t('result.question')}
        </Text>
        <Text style={column} {...caption}>
          {t('result.yours')}
        </Text>
        <Text style={column} {...caption}>
          {t('result.correct')}
        </Text>
      </View>
      {answers.map(row)}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {gap: 0},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
  figure: {textAlign: 'right'},
});
