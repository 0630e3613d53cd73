import {useFormik} from 'formik';
import {useEffect, useReducer, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {object, string} from 'yup';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {signInWithCode} from '../../core/account/signIn.thunks';
import {CODE_LENGTH, formatSignInTarget} from '../../domain/account/signInInput';
import {useAppDispatch, useCore} from '../../hooks/useCore';
import {sizes} from '../../theme';
import {formatDuration} from '../../utils/formatFigures';
import {CodeField} from './CodeField';
import {SignInHeading} from './SignInHeading';
import {getCodeError, getProblemMessage, isRetryable, type Outcome} from './signInProblems';
import {useCodeRequest, type CodeRequest} from './useCodeRequest';

const codeSchema = object({code: string().length(CODE_LENGTH).required()});

/** Reads the clock at each tick, since timers stop while the user is in their mail app. */
function useRemainingSeconds(endTimeMs: number) {
  const {clock} = useCore().services;
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  const remainingS = Math.max(0, Math.ceil((endTimeMs - clock.getWallTimeMs()) / 1000));
  const isRunning = remainingS > 0;
  useEffect(
    () => (isRunning ? clock.startTimer(countTick, 1000) : undefined),
    [clock, isRunning, tickCount],
  );
  return remainingS;
}

interface CodeFormProps {
  request: CodeRequest;
  onResent(request: CodeRequest): void;
  onChangeTarget(): void;
  onSignedIn(): void;
}

export function CodeForm({request, onResent, onChangeTarget, onSignedIn}: CodeFormProps) {
  const {target, resendAtMs} = request;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const requestCode = useCodeRequest(onResent);
  const remainingS = useRemainingSeconds(resendAtMs);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isResending, setIsResending] = useState(false);
  const form = useFormik({
    initialValues: {code: ''},
    validationSchema: codeSchema,
    async onSubmit({code}, {resetForm}) {
      const result = await dispatch(signInWithCode(target, code));
      setOutcome(result);
      if (result.status === 'signedIn') {
        Keyboard.dismiss();
        onSignedIn();
      } else if (getCodeError(result) !== null) {
        resetForm();
      }
    },
  });
  const {values, submitForm} = form;
  const isComplete = values.code.length === CODE_LENGTH;
  const codeError =
    form.touched.code && form.errors.code ? t('account.code.incomplete') : getCodeError(outcome);
  const problemMessage = getProblemMessage(outcome);
  const canRepeat = isRetryable(outcome) && isComplete;

  useEffect(() => {
    if (isComplete) {
      void submitForm();
    }
  }, [values.code, isComplete, submitForm]);

  function changeCode(code: string) {
    if (!form.isSubmitting && code !== values.code) {
      setOutcome(null);
      void form.setFieldValue('code', code);
    }
  }

  async function resendCode() {
    setIsResending(true);
    const result = await requestCode(target);
    setIsResending(false);
    setOutcome(result);
    if (result.status === 'sent') {
      form.resetForm();
      showToast(t('account.code.resent'));
    }
  }

  return (
    <>
      <SignInHeading
        icon={target.channel === 'email' ? 'email-fast-outline' : 'message-text-outline'}
        title={t(`account.code.headlines.${target.channel}`)}>
        <Text color="onDark">{t('account.code.sentTo')}</Text>
        <Text variant="bodyStrong" color="onDark">
          {formatSignInTarget(target)}
        </Text>
      </SignInHeading>
      <Card>
        <CodeField code={values.code} error={codeError} onChange={changeCode} />
        {problemMessage !== null && <Banner tone="warning" message={problemMessage} />}
        <Button
          label={canRepeat ? t('common.tryAgain') : t('account.code.submit')}
          isLoading={form.isSubmitting}
          onPress={submitForm}
        />
        <View>
          {remainingS > 0 ? (
            <View style={styles.countdown}>
              <Text variant="label" color="textSecondary" align="center">
                {t('account.code.resendIn', {time: formatDuration(remainingS)})}
              </Text>
            </View>
          ) : (
            <Button
              variant="text"
              label={t('account.code.resend')}
              isDisabled={form.isSubmitting}
              isLoading={isResending}
              onPress={resendCode}
            />
          )}
          <Button
            variant="text"
            label={t(`account.code.changeTarget.${target.channel}`)}
            isDisabled={form.isSubmitting}
            onPress={onChangeTarget}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  countdown: {justifyContent: 'center', minHeight: sizes.touchTarget},
});
