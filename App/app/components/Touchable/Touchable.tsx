import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { type ColorName, createThemedStyles, useTheme } from '@app/theme';

// react-native-web handles the space bar for buttons only.
const SPACE_KEY_ROLES = ['checkbox', 'radio', 'switch', 'tab'];
const ARROW_KEY_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

function focusAdjacentRadio(radio: Element, step: number): void {
  const radios = [
    ...(radio
      .closest('[role=radiogroup]')
      ?.querySelectorAll('[role=radio]') ?? [radio]),
  ];
  (
    radios.at((radios.indexOf(radio) + step) % radios.length) as HTMLElement
  ).focus();
}

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  /** The background while hovered or pressed. Without it, the content fades. */
  activeColor?: ColorName;
  /** Renders an anchor on the website; `useLinkProps` supplies it. */
  href?: string;
  style?: StyleProp<ViewStyle>;
  hoverStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

export default function Touchable({
  activeColor,
  role = 'button',
  style,
  hoverStyle,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isHovered, setIsHovered] = useState(false);
  const activeStyle = activeColor && { backgroundColor: colors[activeColor] };

  const handleKeyDown = (
    event: GestureResponderEvent & { key: string },
  ): void => {
    const step = role === 'radio' && ARROW_KEY_STEPS[event.key];
    if (pressableProps.disabled || (!step && event.key !== ' ')) return;
    event.preventDefault();
    if (step) focusAdjacentRadio(document.activeElement!, step);
    else pressableProps.onPress?.(event);
  };

  return (
    <Pressable
      role={role}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...(SPACE_KEY_ROLES.includes(role) && { onKeyDown: handleKeyDown })}
      {...pressableProps}
      style={({ pressed }) => [
        styles.focusRing,
        style,
        isHovered &&
          !pressableProps.disabled &&
          (hoverStyle ?? activeStyle ?? styles.hovered),
        pressed && [activeStyle, styles.pressed],
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  // The browser draws the ring on keyboard focus; inset, it survives a parent that clips.
  focusRing: { outlineColor: colors.accentText, outlineOffset: -1 },
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
}));
