import { Component, type PropsWithChildren, type ReactNode } from 'react';

import EmptyState from '@app/components/EmptyState';
import Screen from '@app/components/Screen';
import { i18n } from '@app/i18n';

/** Confines a rendering or code-loading failure to its screen, so the tabs keep working. */
export default class ScreenErrorBoundary extends Component<PropsWithChildren> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    const t = i18n.getFixedT(null, 'app');
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{
            label: t('crash.action'),
            onPress: () => this.setState({ hasFailed: false }),
          }}
        />
      </Screen>
    );
  }
}
