import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useNumberRules, useTextRules} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useMoneyFormat} from '../../hooks/redux';
import {formatAmountInput} from '../../models/money';
import {isNameAvailable} from '../../models/text';
import type {ModifierGroup} from '../../models/types';

/** An option's `price` is typed text, and is blank for a free option. */
export function useModifierGroupForm(group: ModifierGroup | undefined) {
  const {t} = useTranslation();
  const {random} = useServices();
  const moneyFormat = useMoneyFormat();
  const textRules = useTextRules();
  const numberRules = useNumberRules();
  const createBlankOption = () => ({id: random.createUuid(), name: '', price: ''});

  const optionsRule = z
    .array(
      z.object({
        id: z.string(),
        name: textRules.name(),
        price: numberRules.optionalAmount().transform(price => price ?? 0),
      }),
    )
    .superRefine((options, context) =>
      options.forEach(({name}, index) => {
        if (name && !isNameAvailable(name, options.slice(0, index))) {
          context.addIssue({
            code: 'custom',
            path: [index, 'name'],
            message: t('products.modifiers.duplicateOption'),
          });
        }
      }),
    );

  const [defaultValues] = useState(() => ({
    name: group?.name ?? '',
    allowsMultiple: group?.allowsMultiple ?? false,
    options: group?.options.map(option => ({
      ...option,
      price: option.price > 0 ? formatAmountInput(option.price, moneyFormat) : '',
    })) ?? [createBlankOption()],
  }));
  const form = useForm({
    resolver: zodResolver(
      z.object({name: textRules.name(), allowsMultiple: z.boolean(), options: optionsRule}),
    ),
    defaultValues,
  });

  return {form, createBlankOption};
}
