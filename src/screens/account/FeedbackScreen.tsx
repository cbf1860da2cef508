import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AppText,
  Banner,
  Button,
  EmptyState,
  OfflineBanner,
  OptionTile,
  Row,
  Screen,
  StackHeader,
  TextField,
} from '../../components';
import {
  feedbackEdited,
  MAX_FEEDBACK_LENGTH,
  MIN_FEEDBACK_LENGTH,
} from '../../features/account/feedbackSlice';
import {sendFeedback} from '../../features/account/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAction} from '../../hooks/useAction';
import {translateError} from '../../i18n/translateError';
import {cleanNote, countCharacters} from '../../models/text';
import {useAppNavigation} from '../../navigation/useAppNavigation';

const CATEGORIES = [
  {value: 'suggestion', icon: 'lightbulb-on-outline'},
  {value: 'criticism', icon: 'comment-alert-outline'},
  {value: 'bug', icon: 'bug-outline'},
] as const;

export function FeedbackScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {goBack} = useAppNavigation();
  const {runAction, isBusy} = useAction();
  const {category, message} = useAppSelector(state => state.feedback);
  const [stage, setStage] = useState<'writing' | 'submitted' | 'sent'>('writing');
  const [failureMessage, setFailureMessage] = useState<string>();
  const characterCount = countCharacters(cleanNote(message));
  const isTooShort = characterCount < MIN_FEEDBACK_LENGTH;
  const isTooLong = characterCount > MAX_FEEDBACK_LENGTH;
  const header = <StackHeader title={t('account.feedback.title')} />;

  function getLengthError(): string | undefined {
    if (isTooLong) {
      return t('errors.field.tooLong', {maximum: MAX_FEEDBACK_LENGTH});
    }
    return isTooShort && stage === 'submitted'
      ? t('account.feedback.tooShort', {minimum: MIN_FEEDBACK_LENGTH})
      : undefined;
  }

  function submitFeedback() {
    setStage(isTooShort ? 'submitted' : 'writing');
    setFailureMessage(undefined);
    if (!isTooShort && !isTooLong) {
      void runAction(
        () => dispatch(sendFeedback()).then(() => setStage('sent')),
        error => setFailureMessage(translateError(t, error)),
      );
    }
  }

  if (stage === 'sent') {
    return (
      <Screen header={header} footer={<Button label={t('common.done')} onPress={goBack} />}>
        <EmptyState
          icon="heart"
          iconColor="danger"
          title={t('account.feedback.thanks')}
          message={t('account.feedback.thanksMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {failureMessage ? (
            <Banner
              tone="danger"
              message={t('account.feedback.notSent', {cause: failureMessage})}
            />
          ) : null}
          <Button
            icon="send-outline"
            label={t('account.feedback.send')}
            isBusy={isBusy}
            onPress={submitFeedback}
          />
        </>
      }>
      <OfflineBanner />
      <AppText color="textSecondary">{t('account.feedback.intro')}</AppText>
      <Row gap={8} role="radiogroup" aria-label={t('account.feedback.category')}>
        {CATEGORIES.map(({value, icon}) => (
          <OptionTile
            isSingleLine
            key={value}
            icon={icon}
            label={t(`account.feedback.categories.${value}`)}
            isSelected={value === category}
            onPress={() => dispatch(feedbackEdited({category: value}))}
          />
        ))}
      </Row>
      <TextField
        multiline
        label={t('account.feedback.message')}
        placeholder={t(`account.feedback.placeholders.${category}`)}
        value={message}
        readOnly={isBusy}
        error={getLengthError()}
        counter={`${characterCount}/${MAX_FEEDBACK_LENGTH}`}
        onChangeText={text => dispatch(feedbackEdited({message: text}))}
        style={styles.message}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: {minHeight: 160},
});
