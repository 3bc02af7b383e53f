import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { useResolveMediaUrl } from '@app/api';
import Spinner from '@app/components/Spinner';

import type { MediaFit } from '../utils/layout';
import LoadFailure from './LoadFailure';
import TapSurface from './TapSurface';

interface ImageItemProps {
  url: string;
  fit: MediaFit;
  onDoubleTap: () => void;
  /** Replaces the loading and failure states. */
  overlay?: ReactNode;
}

export default function ImageItem({
  url,
  fit,
  onDoubleTap,
  overlay,
}: ImageItemProps): ReactElement {
  const { t } = useTranslation('feed');
  const resolveMediaUrl = useResolveMediaUrl();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  // On the web, a new handler restarts the load.
  const handleLoad = useCallback(() => setStatus('loaded'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  const statusOverlays = {
    loading: <Spinner size="large" color="secondaryText" />,
    loaded: null,
    failed: (
      <LoadFailure
        message={t('photo.failed')}
        onRetry={() => setStatus('loading')}
      />
    ),
  };

  return (
    <>
      {status !== 'failed' && (
        <Image
          accessible
          aria-label={t('photo.label')}
          source={{ uri: resolveMediaUrl(url) }}
          resizeMode={fit}
          onLoad={handleLoad}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <TapSurface onDoubleTap={onDoubleTap}>
        {overlay ?? statusOverlays[status]}
      </TapSurface>
    </>
  );
}
