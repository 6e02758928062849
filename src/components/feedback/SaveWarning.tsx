import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useObserved} from '../../hooks/useObserved';
import {useServices} from '../../hooks/useServices';
import {Icon} from '../common/Icon';
import {shapes} from '../common/surfaces';
import {Text} from '../common/Text';
import {Well} from '../common/Well';

/** Stays under the header for as long as anything is unsaved, and blocks nothing. */
export function SaveWarning() {
  const {t} = useTranslation();
  const {store} = useServices();
  const isOnTop = useIsFocused();
  const trouble = useObserved(store, ({access, saveFailed}) =>
    access !== 'open' ? 'notSaving' : saveFailed && 'saveFailed',
  );
  return (
    isOnTop &&
    trouble && (
      <Well style={[shapes.row, shapes.centred]}>
        <Icon name="alert-circle-outline" tone="bad" size={18} />
        <Text size="small" weight="medium" tone="bad" style={shapes.shrink}>
          {t(`storage.${trouble}`)}
        </Text>
      </Well>
    )
  );
}
