import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { MAX_CAPTION_LENGTH, MAX_POST_MEDIA_COUNT } from '@avdar/domain';

import LabeledInput from '@app/components/LabeledInput';
import ListSection from '@app/components/ListSection';
import Notice from '@app/components/Notice';
import { useAppSelector } from '@app/redux';
import { SPACING } from '@app/theme';

import type { DraftControl } from '../hooks/useDraftForm';
import { useMediaPicking } from '../hooks/useMediaPicking';
import CharacterCounter from './CharacterCounter';
import MediaSources from './MediaSources';
import MediaTile from './MediaTile';
import UploadErrorNotice from './UploadErrorNotice';

export default function MediaEditor({
  control,
}: {
  control: DraftControl;
}): ReactElement {
  const { t } = useTranslation('newPost');
  const items = useAppSelector(state => state.draft.items);
  const picking = useMediaPicking();
  const { field: caption } = useController({ control, name: 'caption' });
  const namedItems = items.map((item, index) => ({
    item,
    name: t(`item.${item.type}`, { position: index + 1 }),
  }));

  return (
    <>
      {picking.problem && (
        <Notice
          tone="warning"
          message={t(`picker.${picking.problem}`, {
            maxCount: MAX_POST_MEDIA_COUNT,
          })}
          action={
            picking.problem.endsWith('Denied')
              ? {
                  label: t('picker.openSettings'),
                  onPress: () => Linking.openSettings(),
                }
              : undefined
          }
          onDismiss={picking.dismissProblem}
        />
      )}
      <MediaSources picking={picking}>
        {namedItems.map(props => (
          <UploadErrorNotice key={props.item.id} {...props} />
        ))}
        {items.length > 0 && (
          <View style={styles.grid}>
            {namedItems.map(props => (
              <MediaTile key={props.item.id} {...props} />
            ))}
          </View>
        )}
      </MediaSources>
      {items.length > 0 && (
        <ListSection isPadded>
          <LabeledInput
            multiline
            label={t('caption.label')}
            placeholder={t('caption.placeholder')}
            value={caption.value}
            onChangeText={caption.onChange}
          />
          <CharacterCounter
            text={caption.value}
            maxLength={MAX_CAPTION_LENGTH}
          />
        </ListSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
});
