import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Dialog} from '../../components/Dialog';
import {Gradient} from '../../components/Gradient';
import {showToast} from '../../components/Toast';
import {selectHasActiveRun} from '../../core/recording/recording.slice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useCore';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {gradients, spacing} from '../../theme';
import {BannerSlot} from './BannerSlot';
import {EndingFailure} from './EndingFailure';
import {FigurePages} from './FigurePages';
import {PaceHero} from './PaceHero';
import {RunControls} from './RunControls';
import {StatusRow} from './StatusRow';
import {StopDialogs} from './StopDialogs';
import {useStopFlow} from './useStopFlow';

function ActiveRunView() {
  const insets = useSafeAreaInsets();
  const stopFlow = useStopFlow();
  const hasSaveFailed = useAppSelector(state => state.recording.hasSaveFailed);
  useKeepAwake();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.sm)},
      ]}>
      <StatusRow />
      {hasSaveFailed ? (
        <EndingFailure stopFlow={stopFlow} />
      ) : (
        <>
          <BannerSlot />
          <PaceHero />
          <FigurePages />
          <RunControls stopFlow={stopFlow} />
        </>
      )}
      <StopDialogs stopFlow={stopFlow} />
    </View>
  );
}

export function LiveRunScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasActiveRun = useAppSelector(selectHasActiveRun);
  const finishedRun = useAppSelector(state => state.recording.finishedRun);
  const isAtDurationLimit = finishedRun?.isAtDurationLimit ?? false;

  usePreventRemove(hasActiveRun, () => showToast(t('liveRun.backBlocked'), 'info'));

  const leaveScreen = useCallback(() => {
    const detailRoutes = finishedRun
      ? [{name: 'RunDetail' as const, params: {runId: finishedRun.id}}]
      : [];
    navigation.reset({index: detailRoutes.length, routes: [{name: 'Tabs'}, ...detailRoutes]});
  }, [navigation, finishedRun]);

  useEffect(() => {
    if (!hasActiveRun && !isAtDurationLimit) {
      leaveScreen();
    }
  }, [hasActiveRun, isAtDurationLimit, leaveScreen]);

  return (
    <View style={styles.screen}>
      <Gradient stops={gradients.live} />
      {hasActiveRun && <ActiveRunView />}
      <Dialog
        isVisible={isAtDurationLimit}
        icon="flag-checkered"
        title={t('liveRun.durationLimit.title')}
        message={t('liveRun.durationLimit.message')}
        actions={[{label: t('liveRun.durationLimit.view'), onPress: leaveScreen}]}
        onClose={leaveScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
