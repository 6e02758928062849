import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useClips} from '../../hooks/useClips';
import {useServices} from '../../hooks/useServices';
import type {MilestoneId} from '../../types/records';
import {markCelebrated} from '../../utils/learner';
import {milestonesToCelebrate} from '../../utils/milestones';
import {Note} from '../common/Note';
import {PopIn} from './PopIn';

/** Celebrates new milestones once, on a screen where the learner is at rest. */
export function MilestoneNews() {
  const {t} = useTranslation();
  const {store} = useServices();
  const play = useClips();
  const [news, setNews] = useState<MilestoneId[]>([]);

  useFocusEffect(
    useCallback(() => {
      const reached = milestonesToCelebrate(store.get().learner);
      if (reached.length === 0) {
        return undefined;
      }
      store.update(markCelebrated(reached));
      play('milestone');
      setNews(reached);
      return () => setNews([]);
    }, [store, play]),
  );

  const names = news.map(id => t(`milestones.${id}.name`)).join(', ');
  const title =
    news.length > 0 && t('milestones.news', {count: news.length, names});
  useAnnouncement(title);
  return (
    title && (
      <PopIn from={0.6}>
        <Note icon="trophy" tone="star" title={title} />
      </PopIn>
    )
  );
}
