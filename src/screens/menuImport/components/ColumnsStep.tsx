import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText, Button, Column, RowGroup, SelectField, SwitchRow} from '../../../components';
import {assignColumn, findColumnIndex, hasValueColumn} from '../../../models/menuImport/layout';
import type {MenuField, MenuLayout, MenuTable} from '../../../models/menuImport/types';
import {StepScreen, type StepProps} from './StepScreen';

const FIELDS: MenuField[] = [
  'name',
  'price',
  'category',
  'cost',
  'stock',
  'lowStock',
  'unit',
  'variant',
];

interface ColumnsStepProps extends StepProps {
  table: MenuTable;
  onChoose(layout: MenuLayout): void;
}

export function ColumnsStep({table, onChoose, ...stepProps}: ColumnsStepProps) {
  const {t} = useTranslation();
  const [layout, setLayout] = useState(table.layout);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const [firstRow = []] = table.sampleRows;
  const dataRows = table.sampleRows.slice(layout.hasHeader ? 1 : 0);
  const options = [
    {value: '', label: t('menuImport.columns.none')},
    ...firstRow.map((text, index) => ({
      value: String(index),
      label:
        layout.hasHeader && text
          ? text
          : [t('menuImport.columns.numbered', {number: index + 1}), text]
              .filter(Boolean)
              .join(': '),
    })),
  ];
  const errors: Partial<Record<MenuField, string>> = {
    name:
      findColumnIndex(layout, 'name') === undefined
        ? t('menuImport.columns.nameRequired')
        : undefined,
    price: hasValueColumn(layout) ? undefined : t('menuImport.columns.valueRequired'),
  };

  function submitLayout() {
    setIsSubmitted(true);
    if (!errors.name && !errors.price) {
      onChoose(layout);
    }
  }

  function formatSamples(columnIndex: number | undefined) {
    const samples = columnIndex === undefined ? [] : dataRows.map(row => row[columnIndex]);
    return samples.filter(Boolean).join(' · ') || undefined;
  }

  return (
    <StepScreen
      {...stepProps}
      footer={<Button label={t('common.continue')} onPress={submitLayout} />}>
      <Column gap={4}>
        <AppText role="heading" variant="title">
          {t('menuImport.columns.title')}
        </AppText>
        <AppText color="textSecondary">{t('menuImport.columns.message')}</AppText>
      </Column>
      <RowGroup>
        <SwitchRow
          title={t('menuImport.columns.hasHeader')}
          subtitle={firstRow.filter(Boolean).join(' · ')}
          value={layout.hasHeader}
          onChange={hasHeader => setLayout({...layout, hasHeader})}
        />
      </RowGroup>
      {FIELDS.map(field => {
        const columnIndex = findColumnIndex(layout, field);
        return (
          <SelectField
            key={field}
            label={t(`menuImport.fields.${field}`)}
            options={options}
            value={String(columnIndex ?? '')}
            hint={formatSamples(columnIndex)}
            error={isSubmitted ? errors[field] : undefined}
            onChange={value =>
              setLayout(assignColumn(layout, field, value === '' ? undefined : Number(value)))
            }
          />
        );
      })}
    </StepScreen>
  );
}
