import type { ShareService } from '@app/services';

export const shareService: ShareService = {
  async shareLink(link) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(link.url);
      return 'copied';
    }
    try {
      await navigator.share(link);
      return 'shared';
    } catch (error) {
      if ((error as Error).name === 'AbortError') return 'cancelled';
      throw error;
    }
  },
};
