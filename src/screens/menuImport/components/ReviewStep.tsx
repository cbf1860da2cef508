import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Banner, Button, Chip, ChipRow, Column, GroupItem, SectionLabel} from '../../../components';
import {selectImportCatalog} from '../../../features/menuImport/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {translateError} from '../../../i18n/translateError';
import {planImport} from '../../../models/menuImport/plan';
import {SCREEN_MARGIN} from '../../../theme';
import {listReviewItems, REVIEW_GROUPS, type ReviewGroup, type ReviewItem} from '../reviewItems';
import {PlannedProductRow} from './PlannedProductRow';
import {ProblemRow} from './ProblemRow';
import {ReadingOptions, type ReadingProps} from './ReadingOptions';
import {ReviewSummary} from './ReviewSummary';
import {StepScreen, type StepProps} from './StepScreen';

interface ReviewStepProps extends StepProps {
  readingProps: ReadingProps;
  /** What stopped the last attempt to import. */
  failure?: unknown;
  onImport(): void;
}

export function ReviewStep({readingProps, failure, onImport, ...stepProps}: ReviewStepProps) {
  const {t} = useTranslation();
  const {preview, onAnswer} = readingProps;
  const catalog = useAppSelector(selectImportCatalog);
  const plan = useMemo(() => planImport(preview, catalog), [preview, catalog]);
  const groups = REVIEW_GROUPS.filter(group => plan[group].length > 0);
  const [chosenGroup, setChosenGroup] = useState<ReviewGroup>();
  // A pull can empty the chosen group.
  const shownGroup = groups.find(group => group === chosenGroup);
  const items = useMemo(
    () => listReviewItems(plan, shownGroup ? [shownGroup] : REVIEW_GROUPS),
    [plan, shownGroup],
  );
  const productCount = plan.added.length + plan.changed.length;

  function renderItem({item}: {item: ReviewItem}) {
    if (item.type === 'heading') {
      return (
        <Column style={styles.heading}>
          <SectionLabel label={t(`menuImport.groups.${item.group}`)} value={String(item.count)} />
        </Column>
      );
    }
    return (
      <GroupItem isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'product' ? (
          <PlannedProductRow planned={item.planned} />
        ) : (
          <ProblemRow
            problem={item.problem}
            onReadSheet={sheetName => onAnswer({sheetName, layout: undefined})}
          />
        )}
      </GroupItem>
    );
  }

  const header = (
    <Column gap={12}>
      {failure !== undefined && (
        <Banner
          tone="danger"
          message={t('menuImport.review.stopped', {cause: translateError(t, failure)})}
        />
      )}
      <ReviewSummary plan={plan} />
      {plan.isStockOmitted && (
        <Banner icon="lock-outline" message={t('menuImport.review.stockOmitted')} />
      )}
      <ReadingOptions {...readingProps} />
      {groups.length > 1 && (
        <ChipRow isInset>
          <Chip
            label={t('common.all')}
            isSelected={!shownGroup}
            onPress={() => setChosenGroup(undefined)}
          />
          {groups.map(group => (
            <Chip
              key={group}
              label={`${t(`menuImport.groups.${group}`)} ${plan[group].length}`}
              isSelected={group === shownGroup}
              onPress={() => setChosenGroup(group)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );

  return (
    <StepScreen
      {...stepProps}
      isScrollable={false}
      footer={
        productCount > 0 && !plan.exceededLimit ? (
          <Button label={t('menuImport.review.import', {count: productCount})} onPress={onImport} />
        ) : (
          <Button
            variant="tinted"
            label={t('menuImport.refused.chooseAnother')}
            onPress={stepProps.onBack}
          />
        )
      }>
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: SCREEN_MARGIN},
  heading: {paddingTop: 8},
});
