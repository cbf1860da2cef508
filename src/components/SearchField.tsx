import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Icon} from './Icon';
import {TextField, type TextFieldProps} from './TextField';
import {Touchable} from './Touchable';

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'label' | 'autoFocus' | 'flex' | 'maxLength' | 'ref'
> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <Touchable
            aria-label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
            style={styles.clear}>
            <Icon name="close-circle" size={20} color="textSecondary" />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: {width: 48, height: 48, marginRight: -14, alignItems: 'center', justifyContent: 'center'},
});
