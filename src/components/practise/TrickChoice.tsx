import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useServices} from '../../hooks/useServices';
import {trickOptions} from '../../techniques/reviewQuestions';
import type {TechniqueId} from '../../types/curriculum';
import type {Question} from '../../types/questions';
import {ButtonRow} from '../common/ButtonRow';
import {Note} from '../common/Note';

interface TrickChoiceProps {
  question: Question;
  chosen?: TechniqueId;
  onChoose(worked: Question): void;
}

/** Review's first hint: the learner picks the trick, and any that fits will do. */
export function TrickChoice({question, chosen, onChoose}: TrickChoiceProps) {
  const {t} = useTranslation();
  const {store} = useServices();
  const [choices] = useState(() => trickOptions(question, store.get().learner));
  const [ruledOut, setRuledOut] = useState<TechniqueId[]>([]);
  const nameOf = (id: TechniqueId) => t(`techniques.${id}.name`);
  const last = ruledOut.at(-1);
  const title = chosen
    ? t('review.fits', {name: nameOf(chosen)})
    : t('review.whichTrick');
  const text = chosen
    ? t(`techniques.${chosen}.summary`)
    : last && t('review.doesNotFit', {name: nameOf(last)});
  useAnnouncement(`${title} ${text ?? ''}`.trim());

  return (
    <Note
      icon={chosen ? 'check-circle' : 'lightbulb-on-outline'}
      title={title}
      text={text}>
      {!chosen && (
        <ButtonRow
          buttons={choices.map(({techniqueId, worked}) => ({
            label: nameOf(techniqueId),
            disabled: ruledOut.includes(techniqueId),
            onPress: () =>
              worked
                ? onChoose(worked)
                : setRuledOut([...ruledOut, techniqueId]),
          }))}
        />
      )}
    </Note>
  );
}
