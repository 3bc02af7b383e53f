import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import IconButton from '@app/components/IconButton';

import type { PagerController } from './usePager';

const BUTTONS = {
  x: [
    { icon: 'chevron-left', label: 'previousItem' },
    { icon: 'chevron-right', label: 'nextItem' },
  ],
  y: [
    { icon: 'chevron-up', label: 'previousPost' },
    { icon: 'chevron-down', label: 'nextPost' },
  ],
} as const;

interface PagerButtonProps {
  pager: PagerController;
  step: -1 | 1;
  style?: StyleProp<ViewStyle>;
}

export default function PagerButton({
  pager: { axis, index, pageCount, moveBy },
  step,
  style,
}: PagerButtonProps): ReactElement {
  const { t } = useTranslation('feed');
  const { icon, label } = BUTTONS[axis][step < 0 ? 0 : 1];
  return (
    <IconButton
      icon={icon}
      size={28}
      label={t(label)}
      variant={axis === 'x' ? 'overlay' : 'filled'}
      disabled={index + step < 0 || index + step >= pageCount}
      onPress={() => moveBy(step)}
      style={style}
    />
  );
}
