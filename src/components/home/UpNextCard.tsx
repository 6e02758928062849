import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useLook} from '../../hooks/useLook';
import type {Progress} from '../../types/records';
import type {Navigation} from '../../types/routes';
import {upNext} from '../../utils/advice';
import {orderOf} from '../../utils/curriculum';
import {Button} from '../common/Button';
import {Heading} from '../common/Heading';
import {TechniqueCard} from '../common/TechniqueCard';
import {TechniqueRow} from '../common/TechniqueRow';

/** On a phone, later rows of the list start out of sight. */
const ROWS_IN_SIGHT = 4;

interface UpNextCardProps {
  progress: Progress;
}

/** The next technique: in full where there is room, and as a short cut on a phone. */
export function UpNextCard({progress}: UpNextCardProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  const {isWide} = useLook();
  const techniqueId = upNext(progress);
  if (!techniqueId || (!isWide && orderOf(techniqueId) <= ROWS_IN_SIGHT)) {
    return null;
  }

  const open = () => navigate('Technique', {techniqueId});
  return isWide ? (
    <>
      <Heading>{t('home.upNext')}</Heading>
      <TechniqueCard techniqueId={techniqueId} />
      <Button kind="main" label={t('home.open')} onPress={open} />
    </>
  ) : (
    <TechniqueRow
      aria-label={`${t('home.upNext')}: ${t(`techniques.${techniqueId}.name`)}`}
      techniqueId={techniqueId}
      detail={t('home.upNext')}
      isMarked
      onPress={open}
    />
  );
}
