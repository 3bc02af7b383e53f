import { useEffect } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';

import { createPostTextSchema, type PostText } from '@avdar/domain';

import { useAppStore } from '@app/redux';

import { draftEdited, type DraftMode } from '../slice';

export type DraftControl = Control<Partial<PostText>, unknown, PostText>;

/** A form that starts from the stored draft and stores every edit. */
export function useDraftForm(
  mode: DraftMode,
): UseFormReturn<Partial<PostText>, unknown, PostText> {
  const store = useAppStore();
  const { caption, bgColor } = store.getState().draft;
  const form = useForm({
    resolver: zodResolver(createPostTextSchema(mode === 'media')),
    defaultValues: { caption, bgColor },
  });
  const { subscribe, trigger } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const { draft } = store.getState();
          if (
            values.caption !== draft.caption ||
            values.bgColor !== draft.bgColor
          )
            store.dispatch(draftEdited(values));
        },
      }),
    [subscribe, store],
  );
  // Each mode has its own rules.
  useEffect(() => void trigger(), [trigger, mode]);
  return form;
}
