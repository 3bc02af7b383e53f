import { useState } from 'react';

import { MAX_POST_MEDIA_COUNT, type MediaType } from '@avdar/domain';

import { useAppDispatch, useAppSelector } from '@app/redux';
import { type MediaPickerResult, useServices } from '@app/services';

import { createDraftItem } from '../draftItem';
import { itemsAdded } from '../slice';

type PickerSource = 'library' | 'camera';
type PickerProblem = `${PickerSource}${'Denied' | 'Unavailable'}` | 'tooMany';

export interface MediaPicking {
  remainingCount: number;
  problem: PickerProblem | null;
  dismissProblem: () => void;
  pickFromLibrary: () => Promise<void>;
  captureWithCamera: (type: MediaType) => Promise<void>;
}

export function useMediaPicking(): MediaPicking {
  const dispatch = useAppDispatch();
  const { mediaPicker } = useServices();
  const remainingCount = useAppSelector(
    state => MAX_POST_MEDIA_COUNT - state.draft.items.length,
  );
  const [problem, setProblem] = useState<PickerProblem | null>(null);

  function handleResult(source: PickerSource, result: MediaPickerResult): void {
    if (result.status === 'permission_denied') setProblem(`${source}Denied`);
    if (result.status === 'unavailable') setProblem(`${source}Unavailable`);
    if (result.status !== 'picked') return;
    dispatch(itemsAdded(result.items.map(createDraftItem)));
    setProblem(result.items.length > remainingCount ? 'tooMany' : null);
  }

  return {
    remainingCount,
    problem,
    dismissProblem: () => setProblem(null),
    pickFromLibrary: async () =>
      handleResult(
        'library',
        await mediaPicker.pickFromLibrary(remainingCount),
      ),
    captureWithCamera: async type =>
      handleResult('camera', await mediaPicker.captureWithCamera(type)),
  };
}
