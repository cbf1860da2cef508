import {useTranslation} from 'react-i18next';

import {Column, OptionTile, Row, RowGroup, SectionLabel, SwitchRow} from '../../../components';
import type {PrinterSettings} from '../../../features/printing/printerSettings';

const PAPER_WIDTHS = [
  {paperWidthMm: 58, captionKey: 'printing.settings.narrowPaper'},
  {paperWidthMm: 80, captionKey: 'printing.settings.widePaper'},
] as const;

interface PrintOptionsProps {
  settings: PrinterSettings;
  onChange(change: Partial<PrinterSettings>): void;
}

export function PrintOptions({settings, onChange}: PrintOptionsProps) {
  const {t} = useTranslation();
  return (
    <>
      <Column>
        <SectionLabel label={t('printing.settings.paperWidth')} />
        <Row role="radiogroup" gap={8}>
          {PAPER_WIDTHS.map(({paperWidthMm, captionKey}) => (
            <OptionTile
              key={paperWidthMm}
              label={`${paperWidthMm} mm`}
              caption={t(captionKey)}
              isSelected={settings.paperWidthMm === paperWidthMm}
              onPress={() => onChange({paperWidthMm})}
            />
          ))}
        </Row>
      </Column>
      <RowGroup>
        <SwitchRow
          icon="lightning-bolt-outline"
          title={t('printing.settings.printAutomatically')}
          subtitle={t('printing.settings.printAutomaticallyHint')}
          value={settings.printsAutomatically}
          onChange={printsAutomatically => onChange({printsAutomatically})}
        />
      </RowGroup>
    </>
  );
}
