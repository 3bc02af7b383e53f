import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { POST_BACKGROUND_COLORS } from '@avdar/domain';

import Icon from '@app/components/Icon';
import ListSection from '@app/components/ListSection';
import Touchable from '@app/components/Touchable';
import { getTextColor } from '@app/features/feed';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '@app/theme';

const COLOR_ENTRIES = Object.entries(POST_BACKGROUND_COLORS) as [
  keyof typeof POST_BACKGROUND_COLORS,
  string,
][];

interface ColorPickerProps {
  value?: string | null;
  onChange: (color: string) => void;
}

export default function ColorPicker({
  value,
  onChange,
}: ColorPickerProps): ReactElement {
  const { t } = useTranslation('newPost');
  const styles = useStyles();
  return (
    <ListSection isPadded role="radiogroup" title={t('background.title')}>
      <View style={styles.swatches}>
        {COLOR_ENTRIES.map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`background.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value && (
              <Icon name="check" style={{ color: getTextColor(color) }} />
            )}
          </Touchable>
        ))}
      </View>
    </ListSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  swatch: {
    flexGrow: 1,
    flexBasis: '21%',
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    // Outlines the darkest swatch on a dark card.
    boxShadow: `inset 0 0 0 1px ${colors.text}26`,
  },
}));
