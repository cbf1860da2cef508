import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText, GroupItem, ListRow, Screen, Sheet, StackHeader} from '../../components';
import {SCREEN_MARGIN} from '../../theme';
import {LICENSES} from './about.gen';

export function LicensesScreen() {
  const {t} = useTranslation();
  const [selectedEntry, setSelectedEntry] = useState<(typeof LICENSES)[number]>();
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('settings.licenses.title')} />}>
      <FlashList
        data={LICENSES}
        keyExtractor={entry => entry.name}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText variant="secondary" style={styles.intro}>
            {t('settings.licenses.intro')}
          </AppText>
        }
        renderItem={({item: entry, index}) => (
          <GroupItem isFirst={index === 0} isLast={index === LICENSES.length - 1}>
            <ListRow
              title={entry.name}
              subtitle={entry.license}
              onPress={() => setSelectedEntry(entry)}
            />
          </GroupItem>
        )}
      />
      {selectedEntry && (
        <Sheet
          isOpen
          title={selectedEntry.name}
          subtitle={selectedEntry.license}
          onClose={() => setSelectedEntry(undefined)}>
          <AppText variant="secondary">
            {selectedEntry.text || t('settings.licenses.noText', {license: selectedEntry.license})}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
  intro: {paddingBottom: 12},
});
