import {useTranslation} from 'react-i18next';

import {AppText, Column, ListRow, RowGroup} from '../../../components';
import type {MenuEncoding} from '../../../models/menuImport/types';
import {StepScreen, type StepProps} from './StepScreen';

const WESTERN = 'windows-1252';

type OtherEncoding = Exclude<MenuEncoding, typeof WESTERN>;

/** The code pages after Western, in the order offered, each with a dish in its letters. */
const SAMPLES: Record<OtherEncoding, string> = {
  'windows-1250': 'Pączki, Guláš',
  'windows-1251': 'Борщ',
  'windows-1253': 'Σουβλάκι',
  'windows-1254': 'Şiş köfte',
  'windows-1255': 'פלאפל',
  'windows-1256': 'شاورما',
  'windows-1257': 'Šaltibarščiai',
  'windows-1258': 'Phở',
  'windows-874': 'ผัดไทย',
  shift_jis: 'ラーメン',
  gbk: '炒饭',
  big5: '炒飯',
  'euc-kr': '비빔밥',
};

interface EncodingStepProps extends StepProps {
  onChoose(encoding: MenuEncoding): void;
}

export function EncodingStep({onChoose, ...stepProps}: EncodingStepProps) {
  const {t} = useTranslation();
  const getRowProps = (encoding: MenuEncoding) => ({
    title: t(`menuImport.encodings.${encoding}`),
    'aria-label': t(`menuImport.encodings.${encoding}`),
    onPress: () => onChoose(encoding),
  });

  return (
    <StepScreen {...stepProps}>
      <Column gap={4}>
        <AppText role="heading" variant="title">
          {t('menuImport.encoding.title')}
        </AppText>
        <AppText color="textSecondary">{t('menuImport.problems.not_unicode')}</AppText>
      </Column>
      <RowGroup>
        <ListRow
          {...getRowProps(WESTERN)}
          icon="format-letter-case"
          subtitle={t('menuImport.encoding.westernHint')}
        />
      </RowGroup>
      <RowGroup label={t('menuImport.encoding.others')}>
        {(Object.keys(SAMPLES) as OtherEncoding[]).map(encoding => (
          <ListRow key={encoding} {...getRowProps(encoding)} value={SAMPLES[encoding]} />
        ))}
      </RowGroup>
    </StepScreen>
  );
}
