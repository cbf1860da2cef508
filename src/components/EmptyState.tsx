import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useLayout} from '../hooks/useLayout';
import type {ColorName} from '../theme';
import {AppText} from './AppText';
import {AwningIllustration} from './AwningIllustration';
import {Button} from './Button';
import type {IconName} from './Icon';
import {Column} from './Stack';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({title, message, icon, iconColor, children}: EmptyStateProps) {
  const {isShort} = useLayout();
  return (
    <Column gap={isShort ? 12 : 20} align="center" justify="center" style={styles.container}>
      <AwningIllustration width={isShort ? 112 : 180} icon={icon} iconColor={iconColor} />
      <Column gap={6} style={styles.block}>
        <AppText role="heading" variant={isShort ? 'section' : 'title'} align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {children ? (
        <Column gap={8} style={styles.block}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

export function NoResultsState({query, onClear}: {query?: string; onClear?(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noResults.title')}
      message={query ? t('common.noResults.query', {query}) : t('common.noResults.filters')}>
      {onClear && <Button variant="tinted" label={t('common.noResults.clear')} onPress={onClear} />}
    </EmptyState>
  );
}

interface RetryStateProps {
  message?: string;
  onRetry?(): void;
}

export function ErrorState({title, message, onRetry}: RetryStateProps & {title?: string}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="danger"
      title={title ?? t('common.error.title')}
      message={message ?? t('common.error.message')}>
      {onRetry && <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

export function OfflineState({message, onRetry}: RetryStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      iconColor="warning"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}>
      {onRetry && (
        <Button variant="tinted" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </EmptyState>
  );
}

export function NotPermittedState({children}: {children?: ReactNode}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="lock-outline"
      title={t('common.notPermitted.title')}
      message={t('common.notPermitted.message')}>
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingHorizontal: 8, paddingVertical: 12},
  block: {width: '100%', maxWidth: 320},
});
