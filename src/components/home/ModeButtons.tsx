import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Navigation} from '../../types/routes';
import {ButtonRow} from '../common/ButtonRow';

interface ModeButtonsProps {
  dueCount: number;
}

export const ModeButtons = memo(function Modes({dueCount}: ModeButtonsProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation<Navigation>();
  const tag = dueCount > 0 ? t('review.due', {n: dueCount}) : undefined;
  return (
    <ButtonRow
      buttons={[
        {
          icon: 'refresh',
          label: t('review.title'),
          tag,
          onPress: () => navigate('Review'),
        },
        {
          icon: 'lightning-bolt',
          label: t('sprint.title'),
          onPress: () => navigate('Sprints'),
        },
        {
          icon: 'pencil',
          label: t('mySum.title'),
          onPress: () => navigate('MySum'),
        },
      ]}
    />
  );
});
