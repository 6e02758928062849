import {useTranslation} from 'react-i18next';
import {SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {plainText, solvedSpans} from '../../i18n/questionText';
import {TECHNIQUES} from '../../techniques/catalogue';
import {exampleQuestion} from '../../techniques/questions';
import type {TechniqueId} from '../../types/curriculum';
import {fontToFit} from '../../utils/sizes';
import {Badge} from './Badge';
import {Card, CARD_INSET} from './Card';
import {Heading} from './Heading';
import {Maths} from './Maths';
import {Prose} from './Prose';
import {shapes} from './surfaces';
import {Well} from './Well';

const ROOMY_HEIGHT = 800;

interface TechniqueCardProps {
  techniqueId: TechniqueId;
}

export function TechniqueCard({techniqueId}: TechniqueCardProps) {
  const {t} = useTranslation();
  const {paneWidth, isShort, zoom, gap, height} = useLook();
  const example = solvedSpans(t, exampleQuestion(techniqueId));
  const room = paneWidth - CARD_INSET - 2 * SPACE.m;
  return (
    <Card style={[shapes.centred, shapes.tall, {gap}]}>
      {!isShort && <Badge text={TECHNIQUES[techniqueId].badge} size={88} />}
      <Heading size={isShort ? 'lead' : 'title'} centred>
        {t(`techniques.${techniqueId}.name`)}
      </Heading>
      <Prose tone="inkSoft" centred>
        {t(`techniques.${techniqueId}.summary`)}
      </Prose>
      <Well>
        <Maths size={fontToFit(plainText(example), room, 30 * zoom)} centred>
          {example}
        </Maths>
      </Well>
      {height > ROOMY_HEIGHT && (
        <Prose
          size="small"
          tone="inkSoft"
          centred>{`${t('learn.when')}: ${t(`techniques.${techniqueId}.when`)}`}</Prose>
      )}
    </Card>
  );
}
