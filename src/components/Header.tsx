import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {SCREEN_MARGIN} from '../theme';
import {AppText} from './AppText';
import {Column, Row} from './Stack';

export interface HeaderProps {
  title?: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  leading?: ReactNode;
  titleVariant?: 'title' | 'section';
}

/** The row that the tab header, the stack header and sheets share. */
export function Header({title, subtitle, actions, leading, titleVariant = 'title'}: HeaderProps) {
  return (
    <Row style={styles.header}>
      {leading}
      <Column flex={1}>
        {title ? (
          <AppText role="heading" variant={titleVariant} numberOfLines={subtitle ? 1 : 2}>
            {title}
          </AppText>
        ) : null}
        {typeof subtitle === 'string' ? (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Column>
      <Row gap={8}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 64, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8},
});
