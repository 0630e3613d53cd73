import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonAction} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../hooks/useAppNavigation';

interface CalibrationLayoutProps {
  /** The step's main action, pinned under the content. */
  action?: ButtonAction;
  children: ReactNode;
}

export function CalibrationLayout({action, children}: CalibrationLayoutProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('calibration.title')}
      onBack={navigation.goBack}
      footer={action && <Button {...action} />}>
      {children}
    </Screen>
  );
}
