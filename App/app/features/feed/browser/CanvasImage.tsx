import { type ReactElement, useEffect, useRef } from 'react';

import type { MediaFit } from '../utils/layout';

interface CanvasImageProps {
  uri: string;
  fit: MediaFit;
}

async function drawImage(
  canvas: HTMLCanvasElement,
  uri: string,
  signal: AbortSignal,
): Promise<void> {
  const response = await fetch(uri, { signal });
  const bitmap = await createImageBitmap(await response.blob());
  if (!signal.aborted) {
    canvas.width = bitmap.width;
    canvas.height = bitmap.height;
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  }
  bitmap.close();
}

/**
 * A decorative image for the website that frees its pixels on unmount. Chromium keeps those of a
 * removed `<img>` in its decode cache, which a feed of posters fills with hundreds of megabytes.
 */
export default function CanvasImage({
  uri,
  fit,
}: CanvasImageProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const canvas = canvasRef.current!;
    const controller = new AbortController();
    // After a failed load the canvas stays transparent, as an Image does.
    drawImage(canvas, uri, controller.signal).catch(() => undefined);
    return () => {
      controller.abort();
      // Frees the backing store without waiting for garbage collection.
      canvas.width = 0;
    };
  }, [uri]);

  const style = { width: '100%', height: '100%', objectFit: fit };
  return <canvas ref={canvasRef} style={style} />;
}
