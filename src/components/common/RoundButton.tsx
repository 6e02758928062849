import type {IconName} from '../../config/icons';
import {useLook} from '../../hooks/useLook';
import {Icon} from './Icon';
import {Springy} from './Springy';
import {shapes, surface} from './surfaces';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function RoundButton({icon, label, ...rest}: RoundButtonProps) {
  const {palette, target} = useLook();
  const size = {width: target, height: target};
  return (
    <Springy
      aria-label={label}
      {...rest}
      style={[shapes.round, shapes.centred, surface(palette), size]}>
      <Icon name={icon} tone="ink" />
    </Springy>
  );
}
