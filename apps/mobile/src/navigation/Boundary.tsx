import { Component, Suspense, type PropsWithChildren } from 'react';
import { Screen } from '../components/ui/Screen';
import { LockNotice, Spinner } from '../components/ui/States';
import { i18n } from '../i18n';
import { reloadApp } from '../platform/address';

/** Shows a spinner while its children load, and a way out if they cannot load or render. */
export class Boundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    if (!this.state.failed) return <Suspense fallback={<Waiting />}>{this.props.children}</Suspense>;
    const action = { label: i18n.t('common.retry'), onPress: reloadApp };
    return (
      <Screen title={i18n.t('common.appName')}>
        <LockNotice
          icon="alert-circle-outline"
          title={i18n.t('accounts.crashTitle')}
          body={i18n.t('accounts.crashBody')}
          action={action}
        />
      </Screen>
    );
  }
}

export const Waiting = () => (
  <Screen>
    <Spinner />
  </Screen>
);
