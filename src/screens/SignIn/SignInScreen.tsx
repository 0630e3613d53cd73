import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {selectGuestRunCount} from '../../core/runs/runs.selectors';
import {settingsChanged} from '../../core/settings/settings.slice';
import {uploadGuestRuns} from '../../core/sync/sync.thunks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector, useCore} from '../../hooks/useCore';
import {CodeForm} from './CodeForm';
import {TargetForm} from './TargetForm';
import type {CodeRequest} from './useCodeRequest';

type Step = 'target' | 'code' | 'guestUpload' | 'done';

export function SignInScreen() {
  const {t} = useTranslation();
  const {services, getState} = useCore();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const guestRunCount = useAppSelector(selectGuestRunCount);
  const revokedTarget = useAppSelector(state => state.account.target);
  const [step, setStep] = useState<Step>('target');
  const [request, setRequest] = useState<CodeRequest | null>(null);

  function goHome() {
    setStep('done');
    dispatch(settingsChanged({hasSeenWelcome: true}));
    navigation.reset({routes: [{name: 'Tabs'}]});
  }

  function finishSignIn() {
    goHome();
    showToast(t('account.signIn.signedIn'));
  }

  function offerGuestUpload() {
    // Read from the store, since the sign-in itself can add guest runs.
    if (selectGuestRunCount(getState()) > 0) {
      setStep('guestUpload');
    } else {
      finishSignIn();
    }
  }

  function uploadAndFinish() {
    // `WriteFailureNotice` shows a failed write, and the store retries it.
    dispatch(uploadGuestRuns()).catch(() => undefined);
    finishSignIn();
  }

  function renderForm() {
    if (!services.accountApi.isAvailable) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          title={t('account.signIn.unavailableTitle')}
          message={t('account.signIn.unavailableMessage')}
          action={{label: t('account.signIn.continueAsGuest'), onPress: goHome}}
        />
      );
    }
    if (request && step !== 'target') {
      return (
        <CodeForm
          request={request}
          onResent={setRequest}
          onChangeTarget={() => setStep('target')}
          onSignedIn={offerGuestUpload}
        />
      );
    }
    return (
      <TargetForm
        initialTarget={request?.target ?? revokedTarget}
        onCodeSent={sentRequest => {
          setRequest(sentRequest);
          setStep('code');
        }}
      />
    );
  }

  return (
    <Screen
      title={t('account.signIn.title')}
      onBack={step === 'code' ? () => setStep('target') : navigation.goBack}>
      {renderForm()}
      <Dialog
        isVisible={step === 'guestUpload'}
        icon="cloud-upload-outline"
        title={t('account.guestUpload.title', {count: guestRunCount})}
        message={t('account.guestUpload.message')}
        actions={[
          {label: t('account.guestUpload.upload'), onPress: uploadAndFinish},
          {label: t('common.notNow'), onPress: finishSignIn},
        ]}
        onClose={finishSignIn}
      />
    </Screen>
  );
}
