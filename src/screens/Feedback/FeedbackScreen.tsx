import {useFormik} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type ScrollView, type TextInput} from 'react-native';
import {object, string} from 'yup';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DiscardDraftDialog} from '../../components/DiscardDraftDialog';
import {Divider} from '../../components/Divider';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {submitFeedback, type FeedbackDraft} from '../../core/feedback/feedback.thunks';
import {selectOnlineUserId} from '../../core/sync/sync.selectors';
import {
  countFeedbackCharacters,
  FEEDBACK_CATEGORIES,
  MAX_FEEDBACK_LENGTH,
  MIN_FEEDBACK_LENGTH,
} from '../../domain/feedback/feedback';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useCore';
import {i18n} from '../../i18n';
import {QueuedFeedbackCard, SentFeedbackCard} from './FeedbackLists';
import {LinkedRunRow} from './LinkedRunRow';
import {ScreenshotRow} from './ScreenshotRow';

const EMPTY_DRAFT: FeedbackDraft = {category: 'bug', text: '', screenshotUri: null, runId: null};

const draftSchema = object({
  text: string().test('length', (text, {createError}) => {
    const length = countFeedbackCharacters(text ?? '');
    if (length < MIN_FEEDBACK_LENGTH) {
      return createError({message: i18n.t('feedback.tooShort', {count: MIN_FEEDBACK_LENGTH})});
    }
    const excessCount = length - MAX_FEEDBACK_LENGTH;
    return (
      excessCount <= 0 || createError({message: i18n.t('feedback.tooLong', {count: excessCount})})
    );
  }),
});

export function FeedbackScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const canSendNow = useAppSelector(selectOnlineUserId) !== null;
  const scrollView = useRef<ScrollView>(null);
  const textInput = useRef<TextInput>(null);
  const isQueuing = useRef(false);
  const form = useFormik({
    initialValues: EMPTY_DRAFT,
    validationSchema: draftSchema,
    async onSubmit(draft, {resetForm, setStatus}) {
      // A second tap can arrive before the button is drawn as busy.
      if (isQueuing.current) {
        return;
      }
      isQueuing.current = true;
      try {
        await dispatch(submitFeedback(draft));
      } catch {
        setStatus(t('feedback.screenshot.storeFailed'));
        return;
      } finally {
        isQueuing.current = false;
      }
      resetForm();
      Keyboard.dismiss();
      scrollView.current?.scrollTo({y: 0});
      showToast(canSendNow ? t('feedback.thanks') : t('feedback.queuedToast'));
    },
  });
  const {category, text, screenshotUri, runId} = form.values;
  const length = countFeedbackCharacters(text);

  function submitDraft() {
    // Focusing scrolls the field, and so its error, into view.
    if (!draftSchema.isValidSync(form.values)) {
      textInput.current?.focus();
    }
    void form.submitForm();
  }

  return (
    <Screen
      title={t('feedback.title')}
      onBack={navigation.goBack}
      scrollProps={{ref: scrollView}}
      footer={
        <Button
          icon="send"
          label={t('feedback.send')}
          isLoading={form.isSubmitting}
          onPress={submitDraft}
        />
      }>
      <QueuedFeedbackCard hasDraft={length > 0} />
      <Card title={t('feedback.formTitle')}>
        <SegmentedControl
          label={t('feedback.categoryLabel')}
          options={FEEDBACK_CATEGORIES.map(value => ({
            value,
            label: t(`feedback.categories.${value}`),
          }))}
          value={category}
          onChange={value => form.setFieldValue('category', value)}
        />
        <TextField
          multiline
          ref={textInput}
          label={t('feedback.textLabel')}
          placeholder={t(`feedback.placeholders.${category}`)}
          hint={t('common.characterCount', {length, maxLength: MAX_FEEDBACK_LENGTH})}
          error={(form.touched.text || length > MAX_FEEDBACK_LENGTH) && form.errors.text}
          value={text}
          readOnly={form.isSubmitting}
          onChangeText={form.handleChange('text')}
        />
        <ScreenshotRow
          uri={screenshotUri}
          error={form.status}
          onError={form.setStatus}
          onChange={uri => {
            form.setStatus(undefined);
            void form.setFieldValue('screenshotUri', uri);
          }}
        />
        <Divider />
        <LinkedRunRow runId={runId} onChange={id => form.setFieldValue('runId', id)} />
        <Divider />
        <Text variant="caption" color="textSecondary">
          {t('feedback.versionsNote')}
        </Text>
      </Card>
      <SentFeedbackCard />
      <DiscardDraftDialog
        hasDraft={length > 0}
        title={t('feedback.discard.title')}
        message={t('feedback.discard.message')}
      />
    </Screen>
  );
}
