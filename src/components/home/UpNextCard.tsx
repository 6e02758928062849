import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Progress} from '../../types/records';
import type {Navigation} from '../../types/routes';
import {upNext} from '../../utils/advice';
import {Button} from '../common/Button';
import {Heading} from '../common/Heading';
import {TechniqueCard} from '../common/TechniqueCard';

interface UpNextCardProps {
  progress: Progress;
}

/** Where there is room for it, the next technique is shown in full. */
export function UpNextCard({progress}: UpNextCardProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  const techniqueId = upNext(progress);
  return (
    techniqueId && (
      <>
        <Heading>{t('home.upNext')}</Heading>
        <TechniqueCard techniqueId={techniqueId} />
        <Button
          kind="main"
          label={t('home.open')}
          onPress={() => navigate('Technique', {techniqueId})}
        />
      </>
    )
  );
}
