import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Column, Screen} from '../../../components';
import {useLayout} from '../../../hooks/useLayout';
import {SCREEN_MARGIN} from '../../../theme';
import {CartBar} from '../cart/CartBar';
import {CartPanel} from '../cart/CartPanel';
import {ClosedOrderNotice} from '../components/ClosedOrderNotice';
import {CashierHeader} from './components/CashierHeader';
import {EditingNotice} from './components/EditingNotice';
import {ProductBrowser} from './components/ProductBrowser';

/** It does not read the cart: its parts do, so that a tap renders as little as possible. */
export function CashierScreen() {
  const {isTablet} = useLayout();
  const [search, setSearch] = useState<string>();
  return (
    <Screen
      isFullWidth
      isScrollable={false}
      contentStyle={styles.content}
      overlay={!isTablet && <CartBar />}>
      <Column flex={1}>
        <CashierHeader search={search} onSearchChange={setSearch} />
        <ClosedOrderNotice style={styles.notice} />
        <EditingNotice style={styles.notice} />
        <ProductBrowser search={search} onCloseSearch={() => setSearch(undefined)} />
      </Column>
      {isTablet && <CartPanel />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexDirection: 'row'},
  notice: {marginHorizontal: SCREEN_MARGIN, marginBottom: 6},
});
