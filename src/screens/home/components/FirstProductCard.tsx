import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button, Card, EmptyState} from '../../../components';
import {usePermission} from '../../../hooks/redux';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

export function FirstProductCard() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const canEditProducts = usePermission('canEditProducts');
  return (
    <Card style={styles.card}>
      <EmptyState
        title={t('records.home.empty.title')}
        message={t(canEditProducts ? 'records.home.empty.message' : 'records.home.empty.askOwner')}>
        {canEditProducts && (
          <>
            <Button
              icon="plus"
              label={t('records.home.empty.addProduct')}
              onPress={() => navigate('ProductEdit')}
            />
            <Button
              variant="tinted"
              label={t('records.home.empty.importMenu')}
              onPress={() => navigate('MenuImport')}
            />
          </>
        )}
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 12, paddingBottom: 8},
});
