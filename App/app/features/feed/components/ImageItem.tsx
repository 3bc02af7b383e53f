import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useResolveMediaUrl } from '@app/api';
import Spinner from '@app/components/Spinner';

import type { MediaFit } from '../utils/layout';
import LoadFailure from './LoadFailure';
import TapSurface from './TapSurface';

interface ImageItemProps {
  url: string;
  fit: MediaFit;
  onDoubleTap: () => void;
  /** Replaces the failure state. */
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

  const failure = status === 'failed' && (
    <LoadFailure
      message={t('photo.failed')}
      onRetry={() => setStatus('loading')}
    />
  );

  return (
    <>
      {status === 'loading' && (
        <View style={styles.placeholder}>
          <Spinner size="large" color="secondaryText" />
        </View>
      )}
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
      <TapSurface onDoubleTap={onDoubleTap}>{overlay ?? failure}</TapSurface>
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center' },
});
