import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BORDER, RADIUS, SPACE} from '../../config/scales';
import {useLook} from '../../hooks/useLook';
import {Icon} from './Icon';
import {Prose} from './Prose';
import {Springy, type SpringyProps} from './Springy';
import {shapes, surface} from './surfaces';
import {Text} from './Text';

export interface ListRowProps extends SpringyProps {
  lead?: ReactNode;
  title: string;
  detail?: string;
  /** What stands at its end. A chevron, unless something else is given. */
  end?: ReactNode;
  isMarked?: boolean;
  /** `big` rows are a screen's own actions, and `main` is the one to take. */
  kind?: 'plain' | 'big' | 'main';
}

export function ListRow({
  lead,
  title,
  detail,
  end,
  isMarked,
  kind = 'plain',
  style,
  ...rest
}: ListRowProps) {
  const {palette, target, isCramped} = useLook();
  const isMain = kind === 'main';
  const isBig = kind !== 'plain';
  const ending = end ?? (
    <Icon name="chevron-right" tone={isMain ? 'onAction' : 'ink'} />
  );
  const words = (
    <View style={!isCramped && shapes.fill}>
      <Text
        size={isBig ? 'lead' : 'body'}
        weight={isBig ? 'bold' : 'medium'}
        tone={isMain ? 'onAction' : 'ink'}>
        {title}
      </Text>
      {detail !== undefined && (
        <Prose size="small" tone={isMain ? 'onAction' : 'inkSoft'}>
          {detail}
        </Prose>
      )}
    </View>
  );

  return (
    <Springy
      aria-label={detail ? `${title}, ${detail}` : title}
      style={[
        styles.row,
        !isCramped && styles.inLine,
        isBig && shapes.raised,
        surface(palette, isMain),
        isMarked && {borderColor: palette.action},
        {minHeight: target + (isBig ? SPACE.xl : SPACE.m)},
        style,
      ]}
      {...rest}>
      {isCramped ? (
        <View style={[styles.inLine, styles.apart]}>
          {lead}
          {ending}
        </View>
      ) : (
        lead
      )}
      {words}
      {!isCramped && ending}
    </Springy>
  );
}

const styles = StyleSheet.create({
  row: {
    borderWidth: BORDER,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    columnGap: SPACE.m,
  },
  inLine: {flexDirection: 'row', alignItems: 'center'},
  apart: {justifyContent: 'space-between'},
});
