import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@app/components/Button';
import Notice from '@app/components/Notice';
import RequestErrorNotice from '@app/components/RequestErrorNotice';
import Screen from '@app/components/Screen';
import SegmentedControl from '@app/components/SegmentedControl';
import Text from '@app/components/Text';
import { useIsOnline } from '@app/features/connectivity';
import { useAppDispatch, useAppSelector } from '@app/redux';

import { listUploadedMedia } from '../draftItem';
import { useDraftForm } from '../hooks/useDraftForm';
import { usePublish } from '../hooks/usePublish';
import { draftEdited } from '../slice';
import DiscardButton from './DiscardButton';
import MediaEditor from './MediaEditor';
import TextEditor from './TextEditor';

export default function Composer(): ReactElement {
  const { t } = useTranslation('newPost');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const mode = useAppSelector(state => state.draft.mode);
  const isMediaUploaded = useAppSelector(
    ({ draft: { items } }) =>
      items.length > 0 && listUploadedMedia(items).length === items.length,
  );
  const needsBackground = useAppSelector(
    ({ draft }) => draft.mode === 'text' && !draft.bgColor,
  );
  const { control, formState, handleSubmit } = useDraftForm(mode);
  const { publishPost, error } = usePublish();
  const canPublish =
    formState.isValid && isOnline && (mode === 'text' || isMediaUploaded);
  const Editor = mode === 'text' ? TextEditor : MediaEditor;

  return (
    <Screen
      footer={
        <>
          {isOnline ? (
            <RequestErrorNotice error={error} />
          ) : (
            <Notice tone="warning" message={t('offline')} />
          )}
          {needsBackground && (
            <Text variant="footnote" color="secondaryText" align="center">
              {t('background.required')}
            </Text>
          )}
          <Button
            label={t('publish')}
            disabled={!canPublish}
            isLoading={formState.isSubmitting}
            onPress={handleSubmit(publishPost)}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('mode.label')}
        options={[
          { value: 'media', label: t('mode.media') },
          { value: 'text', label: t('mode.text') },
        ]}
        value={mode}
        onChange={nextMode => dispatch(draftEdited({ mode: nextMode }))}
      />
      <Editor control={control} />
      <DiscardButton />
    </Screen>
  );
}
