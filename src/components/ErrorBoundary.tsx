import {Component, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState} from './EmptyState';
import {Screen} from './Screen';

function RecoveryScreen({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ErrorState message={t('common.error.recovery')} onRetry={onRetry} />
    </Screen>
  );
}

/** Retry mounts the children again. State that is held above the boundary survives. */
export class ErrorBoundary extends Component<PropsWithChildren, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
