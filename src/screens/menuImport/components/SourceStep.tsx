import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Banner,
  Button,
  ListRow,
  RowGroup,
  Screen,
  StackHeader,
  TextField,
  useUnsavedChangesGuard,
} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {MAX_MENU_FILE_BYTE_COUNT} from '../../../features/menuImport/menuPreviewApi';
import {useAction} from '../../../hooks/useAction';
import {useIsOffline} from '../../../hooks/useIsOffline';
import type {ChosenMenu} from './ReadingStep';

interface SourceStepProps {
  text: string;
  onChangeText(text: string): void;
  onChoose(menu: ChosenMenu): void;
}

export function SourceStep({text, onChangeText, onChoose}: SourceStepProps) {
  const {t} = useTranslation();
  const {documentPicker, clipboard} = useServices();
  const isOffline = useIsOffline();
  const {runAction} = useAction();
  const [fileError, setFileError] = useState<'fileTooLarge' | 'fileUnavailable'>();
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);
  const hasText = text.trim() !== '';
  const {guardSheet} = useUnsavedChangesGuard(hasText);

  async function pickFile() {
    const result = await documentPicker.pickSpreadsheet(MAX_MENU_FILE_BYTE_COUNT);
    setFileError(result.status === 'tooLarge' ? 'fileTooLarge' : undefined);
    if (result.status === 'picked') {
      onChoose({title: result.fileName, source: {base64: result.base64}});
    }
  }

  async function pasteText() {
    const copiedText = await clipboard.getText();
    setIsClipboardEmpty(copiedText.trim() === '');
    onChangeText(copiedText);
  }

  return (
    <Screen
      header={<StackHeader title={t('menuImport.title')} subtitle={t('menuImport.subtitle')} />}
      footer={
        hasText ? (
          <Button
            label={t('menuImport.source.preview')}
            onPress={() => onChoose({title: t('menuImport.source.pastedList'), source: {text}})}
          />
        ) : (
          <Button
            variant="tinted"
            icon="content-paste"
            label={t('menuImport.source.paste')}
            onPress={() => runAction(pasteText)}
          />
        )
      }>
      {isOffline && <Banner icon="cloud-off-outline" message={t('menuImport.source.offline')} />}
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          tone="success"
          title={t('menuImport.source.chooseFile')}
          subtitle={t('menuImport.source.fileTypes')}
          aria-label={t('menuImport.source.chooseFile')}
          onPress={() => runAction(pickFile, () => setFileError('fileUnavailable'))}
        />
      </RowGroup>
      {fileError && <Banner tone="danger" message={t(`menuImport.source.${fileError}`)} />}
      <TextField
        multiline
        autoCorrect={false}
        label={t('menuImport.source.listLabel')}
        placeholder={t('menuImport.source.listExample')}
        hint={t('menuImport.source.listHint')}
        error={isClipboardEmpty && !hasText ? t('menuImport.source.clipboardEmpty') : undefined}
        value={text}
        onChangeText={onChangeText}
        style={styles.list}
      />
      {guardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {height: 220, lineHeight: 22},
});
