import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Card} from '../../components/Card';
import type {RunCardProps} from '../../components/run/runCard';
import {Screen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import {selectVisibleRun} from '../../core/runs/runs.selectors';
import {useAppSelector} from '../../hooks/useCore';
import {useRunSummary} from '../../hooks/useRunSummary';
import {useUnits} from '../../hooks/useUnits';
import type {RootScreenProps} from '../../navigation/routes';
import {MissingRun} from '../RunDetail/MissingRun';
import {SummaryPlaceholder} from '../RunDetail/SummaryPlaceholder';
import {listImageSegments} from './image/listImageSegments';
import {ShareImageView} from './image/ShareImageView';
import {ShareFooter} from './ShareFooter';
import {SharePrompts} from './SharePrompts';
import {useShareActions} from './useShareActions';

function ImagePreview({run, summary, onBack}: RunCardProps & {onBack(): void}) {
  const {t} = useTranslation();
  const units = useUnits();
  const {fontScale} = useWindowDimensions();
  const [showsRoute, setShowsRoute] = useState(false);
  const segments = useMemo(
    () => listImageSegments({run, summary, units, showsRoute, fontScale}),
    [run, summary, units, showsRoute, fontScale],
  );
  const actions = useShareActions(run, segments);
  return (
    <Screen title={t('share.title')} onBack={onBack} footer={<ShareFooter actions={actions} />}>
      {summary.route && (
        <Card>
          <SwitchRow
            icon="map-marker-path"
            title={t('share.showRoute')}
            subtitle={t('share.showRouteDetail')}
            value={showsRoute}
            isDisabled={actions.state.status === 'running'}
            onChange={setShowsRoute}
          />
        </Card>
      )}
      <ShareImageView segments={segments} segmentViews={actions.segmentViews} />
      <SharePrompts actions={actions} />
    </Screen>
  );
}

export function SharePreviewScreen({navigation, route}: RootScreenProps<'SharePreview'>) {
  const {t} = useTranslation();
  const run = useAppSelector(state => selectVisibleRun(state, route.params.runId));
  const result = useRunSummary(run);

  function goBack() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!run) {
    return (
      <Screen title={t('share.title')} onBack={goBack}>
        <MissingRun onBack={goBack} />
      </Screen>
    );
  }
  if (result.status !== 'ready') {
    return (
      <Screen title={t('share.title')} onBack={goBack}>
        <SummaryPlaceholder run={run} status={result.status} onRetry={result.retryLoad} />
      </Screen>
    );
  }
  return <ImagePreview run={run} summary={result.summary} onBack={goBack} />;
}
