import {useLook} from '../../hooks/useLook';
import {TECHNIQUES} from '../../techniques/catalogue';
import type {TechniqueId} from '../../types/curriculum';
import {Card} from '../common/Card';
import {Maths} from '../common/Maths';
import {shapes} from '../common/surfaces';
import {Well} from '../common/Well';
import {PictureView} from './PictureView';

interface PictureCardProps {
  techniqueId: TechniqueId;
}

export function PictureCard({techniqueId}: PictureCardProps) {
  const {isWide} = useLook();
  const technique = TECHNIQUES[techniqueId];
  const picture = technique.picture(technique.example);
  return (
    <Card style={isWide && shapes.tall}>
      <PictureView picture={picture} />
      <Well>
        <Maths size="lead" centred>
          {picture.caption}
        </Maths>
      </Well>
    </Card>
  );
}
