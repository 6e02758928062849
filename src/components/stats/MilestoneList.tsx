import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import type {Learner} from '../../types/records';
import {milestonesOf} from '../../utils/milestones';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';

interface MilestoneListProps {
  learner: Learner;
}

export function MilestoneList({learner}: MilestoneListProps) {
  const {t} = useTranslation();
  const {isCramped} = useLook();
  return (
    <Card title={t('milestones.title')} style={isCramped && {gap: SPACE.xl}}>
      {milestonesOf(learner).map(({id, count, goal, reached}) => {
        const name = t(`milestones.${id}.name`);
        const how = t(`milestones.${id}.how`);
        const state = reached
          ? t('milestones.reached')
          : t('common.outOf', {n: count, total: goal});
        return (
          <View
            key={id}
            accessible
            role="group"
            aria-label={`${name}, ${how}, ${state}`}
            style={!isCramped && shapes.row}>
            <Icon
              name={reached ? 'trophy' : 'trophy-outline'}
              tone={reached ? 'star' : 'inkSoft'}
              size={28}
            />
            <View style={!isCramped && shapes.fill}>
              <Text weight="medium">{name}</Text>
              <Text size="small" tone="inkSoft">
                {how}
              </Text>
            </View>
            {reached ? (
              <Icon name="check" tone="good" />
            ) : (
              <Text size="small" tone="inkSoft" fixed>
                {state}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
}
