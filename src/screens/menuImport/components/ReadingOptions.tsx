import {useTranslation} from 'react-i18next';

import {AppText, Card, ListRow, OptionTile, Row, RowGroup} from '../../../components';
import {listUnusedTitles} from '../../../models/menuImport/layout';
import type {MenuPreview, MenuSource} from '../../../models/menuImport/types';

export type MenuQuestion = 'encoding' | 'columns';

export interface ReadingProps {
  preview: MenuPreview;
  source: MenuSource;
  /** Reads the menu again with `answer` added to its source. */
  onAnswer(answer: MenuSource): void;
  onReopen(question: MenuQuestion): void;
}

const MAX_NAMED_COLUMN_COUNT = 3;

const NUMBER_SAMPLES = [
  {decimalSeparator: 'comma', label: '1.250,50'},
  {decimalSeparator: 'point', label: '1,250.50'},
] as const;

/** Shows how the menu was read, and lets the owner have it read another way. */
export function ReadingOptions({preview, source, onAnswer, onReopen}: ReadingProps) {
  const {t} = useTranslation();
  const hasAmbiguousNumber = preview.errors.some(({code}) => code === 'ambiguous_number');
  const unusedTitles = preview.table ? listUnusedTitles(preview.table) : [];

  function formatUnusedTitles() {
    const titles = unusedTitles.slice(0, MAX_NAMED_COLUMN_COUNT).join(', ');
    const otherCount = unusedTitles.length - MAX_NAMED_COLUMN_COUNT;
    return t('menuImport.columns.unused', {
      titles: otherCount > 0 ? `${titles} +${otherCount}` : titles,
    });
  }

  return (
    <>
      {(hasAmbiguousNumber || source.decimalSeparator) && (
        <Card>
          <AppText variant="bodyStrong">{t('menuImport.numbers.question')}</AppText>
          <Row gap={8} align="stretch">
            {NUMBER_SAMPLES.map(({decimalSeparator, label}) => (
              <OptionTile
                key={decimalSeparator}
                label={label}
                caption={t(`menuImport.numbers.${decimalSeparator}`)}
                isSelected={source.decimalSeparator === decimalSeparator}
                onPress={() => onAnswer({decimalSeparator})}
              />
            ))}
          </Row>
        </Card>
      )}
      {(preview.table || source.encoding) && (
        <RowGroup>
          {preview.table && (
            <ListRow
              icon="table-column"
              title={t('menuImport.columns.used', {count: preview.table.layout.columns.length})}
              subtitle={unusedTitles.length > 0 ? formatUnusedTitles() : undefined}
              onPress={() => onReopen('columns')}
            />
          )}
          {source.encoding && (
            <ListRow
              icon="format-letter-case"
              title={t(`menuImport.encodings.${source.encoding}`)}
              subtitle={t('menuImport.encoding.change')}
              onPress={() => onReopen('encoding')}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
