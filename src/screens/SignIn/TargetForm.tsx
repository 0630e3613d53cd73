import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {object, string} from 'yup';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {
  formatSignInTarget,
  parseSignInTarget,
  SIGN_IN_CHANNELS,
  type SignInChannel,
  type SignInTarget,
} from '../../domain/account/signInInput';
import {i18n} from '../../i18n';
import {SignInHeading} from './SignInHeading';
import {getProblemMessage, isRetryable, type Outcome} from './signInProblems';
import {useCodeRequest, type CodeRequest} from './useCodeRequest';

const INPUT_PROPS = {
  email: {keyboardType: 'email-address', autoComplete: 'email', textContentType: 'emailAddress'},
  phone: {keyboardType: 'phone-pad', autoComplete: 'tel', textContentType: 'telephoneNumber'},
} satisfies Record<SignInChannel, TextInputProps>;

function createTargetSchema(channel: SignInChannel) {
  const addressSchema = string().test('target', (text, context) => {
    const parsed = parseSignInTarget(channel, text ?? '');
    if ('target' in parsed) {
      return true;
    }
    const message =
      parsed.problem === 'missingCountryCode'
        ? i18n.t('account.signIn.missingCountryCode')
        : i18n.t(`account.signIn.fields.${channel}.${parsed.problem}`);
    return context.createError({message});
  });
  return object({[channel]: addressSchema});
}

interface TargetFormProps {
  initialTarget: SignInTarget | null;
  onCodeSent(request: CodeRequest): void;
}

export function TargetForm({initialTarget, onCodeSent}: TargetFormProps) {
  const {t} = useTranslation();
  const requestCode = useCodeRequest(onCodeSent);
  const [channel, setChannel] = useState(initialTarget?.channel ?? 'email');
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const form = useFormik({
    initialValues: {
      email: '',
      phone: '',
      ...(initialTarget && {[initialTarget.channel]: formatSignInTarget(initialTarget)}),
    },
    validationSchema: createTargetSchema(channel),
    async onSubmit(values) {
      const parsed = parseSignInTarget(channel, values[channel]);
      if ('target' in parsed) {
        setOutcome(await requestCode(parsed.target));
      }
    },
  });
  const problemMessage = getProblemMessage(outcome);

  function changeChannel(nextChannel: SignInChannel) {
    setChannel(nextChannel);
    setOutcome(null);
    void form.setTouched({}, false);
  }

  function changeAddress(text: string) {
    setOutcome(null);
    void form.setFieldValue(channel, text);
  }

  return (
    <>
      <SignInHeading icon="cloud-check-outline" title={t('account.signIn.headline')}>
        <Text color="onDark">{t('account.signIn.tagline')}</Text>
      </SignInHeading>
      <Card>
        <SegmentedControl
          label={t('account.signIn.channelLabel')}
          options={SIGN_IN_CHANNELS.map(value => ({
            value,
            label: t(`account.signIn.channels.${value}`),
          }))}
          value={channel}
          onChange={changeChannel}
        />
        <TextField
          // A mounted iOS field keeps its keyboard when `keyboardType` changes.
          key={channel}
          {...INPUT_PROPS[channel]}
          icon={channel === 'email' ? 'email-outline' : 'cellphone'}
          label={t(`account.signIn.fields.${channel}.label`)}
          placeholder={t(`account.signIn.fields.${channel}.placeholder`)}
          hint={t(`account.signIn.fields.${channel}.hint`)}
          error={form.touched[channel] && form.errors[channel]}
          value={form.values[channel]}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onChangeText={changeAddress}
          onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
        />
        {problemMessage !== null && (
          <Banner
            tone="warning"
            message={problemMessage}
            action={
              outcome?.status === 'smsUnavailable'
                ? {label: t('account.signIn.useEmail'), onPress: () => changeChannel('email')}
                : undefined
            }
          />
        )}
        <Button
          label={isRetryable(outcome) ? t('common.tryAgain') : t('account.signIn.sendCode')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('account.signIn.newAccountNote')}
        </Text>
      </Card>
    </>
  );
}
