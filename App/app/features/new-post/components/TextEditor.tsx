import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_TEXT_POST_LENGTH } from '@avdar/domain';

import BareInput from '@app/components/BareInput';
import { getTextColor } from '@app/features/feed';
import { RADIUS, SPACING, useTheme } from '@app/theme';

import type { DraftControl } from '../hooks/useDraftForm';
import CharacterCounter from './CharacterCounter';
import ColorPicker from './ColorPicker';

const MAX_LARGE_TEXT_LENGTH = 90;

export default function TextEditor({
  control,
}: {
  control: DraftControl;
}): ReactElement {
  const { t } = useTranslation('newPost');
  const { colors } = useTheme();
  const { field: caption } = useController({ control, name: 'caption' });
  const { field: background } = useController({ control, name: 'bgColor' });
  const color = getTextColor(background.value ?? colors.card);

  return (
    <>
      <View style={styles.editor}>
        <View
          style={[
            styles.canvas,
            { backgroundColor: background.value ?? colors.card },
          ]}
        >
          <BareInput
            multiline
            aria-label={t('text.label')}
            placeholder={t('text.placeholder')}
            placeholderTextColor={
              background.value ? `${color}CC` : colors.secondaryText
            }
            cursorColor={color}
            value={caption.value}
            onChangeText={caption.onChange}
            style={[
              styles.input,
              (caption.value ?? '').length <= MAX_LARGE_TEXT_LENGTH &&
                styles.largeText,
              { color },
            ]}
          />
        </View>
        <CharacterCounter
          text={caption.value}
          maxLength={MAX_TEXT_POST_LENGTH}
        />
      </View>
      <ColorPicker value={background.value} onChange={background.onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm },
  canvas: { height: 260, borderRadius: RADIUS.md },
  input: {
    padding: SPACING.xl,
    fontWeight: '700',
    textAlign: 'center',
    verticalAlign: 'top',
  },
  largeText: { paddingTop: 72, fontSize: 26 },
});
