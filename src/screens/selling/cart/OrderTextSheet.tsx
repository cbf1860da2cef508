import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button, FormTextField, useTextRules} from '../../../components';
import {selectCart} from '../../../features/cart/selectors';
import {setCartName, setCartNote} from '../../../features/cart/thunks';
import {useAppSelector} from '../../../hooks/redux';
import {EntrySheet} from '../components/EntrySheet';
import {useCartEdit} from '../useCartEdit';

/** Edits the order's name or its note. */
export function OrderTextSheet({field, onClose}: {field: 'name' | 'note'; onClose(): void}) {
  const {t} = useTranslation();
  const editCart = useCartEdit();
  const textRules = useTextRules();
  const savedText = useAppSelector(state => selectCart(state)[field] ?? '');
  const isName = field === 'name';
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(z.object({text: isName ? textRules.optionalName() : textRules.note()})),
    defaultValues: {text: savedText},
  });

  const saveText = handleSubmit(async ({text}) => {
    if (await editCart(isName ? setCartName(text) : setCartNote(text))) {
      onClose();
    }
  });

  return (
    <EntrySheet
      title={t(`selling.cart.${field}Sheet.title`)}
      hasTypedText={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common.save')} isBusy={formState.isSubmitting} onPress={saveText} />
      }>
      <FormTextField
        control={control}
        name="text"
        autoFocus
        multiline={!isName}
        autoCapitalize={isName ? 'words' : 'sentences'}
        label={t(`selling.cart.${field}Sheet.label`)}
        placeholder={t(`selling.cart.${field}Sheet.placeholder`)}
        onSubmitEditing={isName ? () => saveText() : undefined}
      />
    </EntrySheet>
  );
}
