import Share from 'react-native-share';

import type { ShareService } from '@app/services';

export const shareService: ShareService = {
  async shareLink(link) {
    const { success } = await Share.open({ ...link, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
};
