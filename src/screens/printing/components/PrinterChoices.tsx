import {useTranslation} from 'react-i18next';

import {Icon, ListRow, type ListRowProps, RowGroup} from '../../../components';
import type {PairedPrinter} from '../../../services/types';

interface PrinterChoicesProps {
  printers: PairedPrinter[];
  selectedPrinter: PairedPrinter | undefined;
  onSelect(printer: PairedPrinter | undefined): void;
  onPair(): void;
}

function ChoiceRow({isSelected, ...rowProps}: ListRowProps & {isSelected: boolean}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'primary' : 'neutral'}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primaryText' : 'textSecondary'}
        />
      }
      {...rowProps}
    />
  );
}

export function PrinterChoices({printers, selectedPrinter, onSelect, onPair}: PrinterChoicesProps) {
  const {t} = useTranslation();
  const isSelected = (printer: PairedPrinter) => printer.address === selectedPrinter?.address;
  return (
    <RowGroup label={t('printing.settings.pairedDevices')}>
      {selectedPrinter && !printers.some(isSelected) && (
        <ChoiceRow
          isSelected
          icon="printer-alert"
          tone="warning"
          title={selectedPrinter.name}
          subtitle={t('printing.settings.notPaired')}
          onPress={onPair}
        />
      )}
      {printers.map(printer => (
        <ChoiceRow
          key={printer.address}
          isSelected={isSelected(printer)}
          icon="printer-pos-outline"
          title={printer.name}
          subtitle={printer.address}
          onPress={() => onSelect(printer)}
        />
      ))}
      <ChoiceRow
        isSelected={!selectedPrinter}
        icon="file-pdf-box"
        title={t('printing.settings.noPrinter')}
        subtitle={t('printing.settings.noPrinterHint')}
        onPress={() => onSelect(undefined)}
      />
      <ListRow
        icon="plus"
        title={t('printing.settings.pairAnother')}
        subtitle={t('printing.settings.pairAnotherHint')}
        onPress={onPair}
      />
    </RowGroup>
  );
}
