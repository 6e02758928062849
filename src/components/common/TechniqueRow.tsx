import {useTranslation} from 'react-i18next';
import {TECHNIQUES} from '../../techniques/catalogue';
import type {TechniqueId} from '../../types/curriculum';
import {Badge} from './Badge';
import {ListRow, type ListRowProps} from './ListRow';

interface TechniqueRowProps extends Omit<ListRowProps, 'title' | 'lead'> {
  techniqueId: TechniqueId;
}

export function TechniqueRow({techniqueId, ...rest}: TechniqueRowProps) {
  const {t} = useTranslation();
  return (
    <ListRow
      lead={<Badge text={TECHNIQUES[techniqueId].badge} />}
      title={t(`techniques.${techniqueId}.name`)}
      {...rest}
    />
  );
}
