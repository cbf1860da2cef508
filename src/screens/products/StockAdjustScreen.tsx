import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AppText,
  Badge,
  Button,
  Chip,
  ChipRow,
  Icon,
  IconButton,
  Keypad,
  OptionTile,
  ProductThumbnail,
  Row,
  Screen,
  showToast,
  StackHeader,
} from '../../components';
import {KeypadDisplay} from '../../components/KeypadDisplay';
import {adjustStock} from '../../features/stock/thunks';
import {useAppDispatch} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {useLayout} from '../../hooks/useLayout';
import {useMoney} from '../../hooks/useMoney';
import type {Product} from '../../models/types';
import {useAppNavigation, useRouteParams} from '../../navigation/useAppNavigation';
import {TrackedProductScreen} from './components/TrackedProductScreen';
import {MOVEMENT_REASON_ICONS} from './movementReasons';
import {useStockAdjustment} from './useStockAdjustment';

const REASONS = ['restock', 'waste', 'correction'] as const;
const CORRECTION_MODES = ['count', 'add', 'remove'] as const;
const MODE_SIGNS = {count: '', add: '+', remove: '−'};

function StockAdjustForm({product}: {product: Product}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate, goBack} = useAppNavigation();
  const {formatQuantity} = useMoney();
  const {isShort, isNarrow} = useLayout();
  const {runAction, isBusy} = useAction();
  const {variantId} = useRouteParams<'StockAdjust'>();
  const {
    adjustment,
    stockId,
    setStockId,
    setReason,
    mode,
    setCorrectionMode,
    levelThousandths,
    entryText,
    keypadProps,
  } = useStockAdjustment(product, variantId);
  // The screen takes taps while it slides away.
  const [isSaved, setIsSaved] = useState(false);
  const {unitLabel} = product;
  const stockOwners = [product, ...product.variants].filter(owner => owner.tracksStock);
  const resultThousandths = levelThousandths + adjustment.deltaThousandths;
  const levelText = formatQuantity(levelThousandths, unitLabel);
  const resultText = formatQuantity(resultThousandths, unitLabel);

  async function submitAdjustment() {
    await dispatch(adjustStock(adjustment));
    setIsSaved(true);
    showToast('success', t('products.adjust.saved', {name: product.name, quantity: resultText}));
    goBack();
  }

  return (
    <Screen
      contentStyle={isShort && styles.compactContent}
      header={
        <StackHeader
          title={t('products.adjust.title')}
          subtitle={product.name}
          actions={
            <IconButton
              icon="history"
              label={t('products.history.title')}
              onPress={() => navigate('StockHistory', {productId: product.id})}
            />
          }
        />
      }
      footer={
        <>
          <Keypad {...keypadProps} />
          <Button
            label={t('products.adjust.save')}
            isBusy={isBusy || isSaved}
            isDisabled={adjustment.deltaThousandths === 0}
            onPress={() => runAction(submitAdjustment)}
          />
        </>
      }>
      {stockOwners.some(owner => owner !== product) && (
        <ChipRow isInset>
          {stockOwners.map(({id, name}) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === stockId}
              onPress={() => setStockId(id)}
            />
          ))}
        </ChipRow>
      )}
      <Row gap={8} role="radiogroup" aria-label={t('common.reason')}>
        {REASONS.map(reason => (
          <OptionTile
            isSingleLine
            key={reason}
            icon={isShort ? undefined : MOVEMENT_REASON_ICONS[reason].icon}
            label={t(`products.stock.reasons.${reason}`)}
            isSelected={reason === adjustment.reason}
            onPress={() => setReason(reason)}
            style={isNarrow && reason === 'correction' && styles.wideTile}
          />
        ))}
      </Row>
      {adjustment.reason === 'correction' && (
        <ChipRow isInset>
          {CORRECTION_MODES.map(option => (
            <Chip
              key={option}
              variant="option"
              label={t(`products.adjust.modes.${option}`)}
              isSelected={option === mode}
              onPress={() => setCorrectionMode(option)}
            />
          ))}
        </ChipRow>
      )}
      <KeypadDisplay
        picture={<ProductThumbnail product={product} size={56} />}
        label={t(`products.adjust.prompts.${mode}`)}
        value={`${MODE_SIGNS[mode]}${entryText} ${unitLabel}`}>
        <Row gap={8} justify="center" isWrapping>
          <AppText variant="secondary">
            {isShort ? levelText : t('products.adjust.current', {quantity: levelText})}
          </AppText>
          <Icon name="arrow-right" size={16} color="textSecondary" />
          <Badge
            tone={resultThousandths < 0 ? 'danger' : 'primary'}
            icon={resultThousandths < 0 ? 'alert-outline' : undefined}
            label={t('products.adjust.result', {quantity: resultText})}
          />
        </Row>
      </KeypadDisplay>
    </Screen>
  );
}

export function StockAdjustScreen() {
  const {t} = useTranslation();
  const {productId} = useRouteParams<'StockAdjust'>();
  return (
    <TrackedProductScreen
      title={t('products.adjust.title')}
      productId={productId}
      Content={StockAdjustForm}
    />
  );
}

const styles = StyleSheet.create({
  wideTile: {flex: 1.3},
  compactContent: {gap: 8, paddingTop: 0, paddingBottom: 0},
});
