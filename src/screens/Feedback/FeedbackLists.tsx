import {Fragment, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Pill} from '../../components/Chip';
import {Divider} from '../../components/Divider';
import {IconBadge} from '../../components/IconBadge';
import {Text} from '../../components/Text';
import {selectSyncUserId} from '../../core/account/account.slice';
import {selectQueuedFeedback, selectSentFeedback} from '../../core/feedback/feedback.selectors';
import {feedbackRetryRequested, type FeedbackItem} from '../../core/feedback/feedback.slice';
import {selectOnlineUserId} from '../../core/sync/sync.selectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector, useCore} from '../../hooks/useCore';
import {spacing} from '../../theme';
import {formatDate} from '../../utils/formatDate';
import {ScreenshotThumbnail} from './ScreenshotRow';

const CATEGORY_ICONS = {
  bug: 'bug-outline',
  suggestion: 'lightbulb-outline',
  device: 'shoe-sneaker',
} as const;

const STATUS_PILLS = {
  queued: {tone: 'warning', icon: 'clock-outline'},
  sending: {tone: 'info', icon: 'sync'},
  sent: {tone: 'success', icon: 'check'},
} as const;

/** Null until the image is read, or if it cannot be; the row then shows its category's icon. */
function useStoredImageUri(url: string | null) {
  const {store} = useCore().services.media;
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (url !== null) {
      store.get(url).then(setUri, () => setUri(null));
    }
  }, [store, url]);
  return uri;
}

function FeedbackRow({item}: {item: FeedbackItem}) {
  const {t} = useTranslation();
  const {clock} = useCore().services;
  const canSend = useAppSelector(selectOnlineUserId) !== null;
  const screenshotUri = useStoredImageUri(item.screenshotLocal);
  const status = item.status === 'queued' && canSend && !item.hasFailed ? 'sending' : item.status;
  return (
    <View style={styles.row}>
      {screenshotUri === null ? (
        <IconBadge icon={CATEGORY_ICONS[item.category]} />
      ) : (
        <ScreenshotThumbnail uri={screenshotUri} />
      )}
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {item.text}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {t(`feedback.categories.${item.category}`)} ·{' '}
            {formatDate(item.createdAt, clock.getUtcOffsetMin(), 'day')}
          </Text>
          <Pill {...STATUS_PILLS[status]} label={t(`feedback.statuses.${status}`)} />
        </View>
      </View>
    </View>
  );
}

function FeedbackRows({items}: {items: FeedbackItem[]}) {
  return items.map((item, index) => (
    <Fragment key={item.id}>
      {index > 0 && <Divider />}
      <FeedbackRow item={item} />
    </Fragment>
  ));
}

/** Signing in ends on Home, so it is offered only while that would drop no typed text. */
export function QueuedFeedbackCard({hasDraft}: {hasDraft: boolean}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const items = useAppSelector(selectQueuedFeedback);
  const isSignedIn = useAppSelector(selectSyncUserId) !== null;
  const isOnline = useAppSelector(state => state.app.isOnline);

  function renderNotice() {
    if (!isSignedIn) {
      const action = {
        label: t('feedback.queue.signInAction'),
        isDisabled: hasDraft,
        onPress: () => navigation.navigate('SignIn'),
      };
      return <Banner icon="account-outline" message={t('feedback.queue.signIn')} action={action} />;
    }
    if (!isOnline) {
      return <Banner icon="cloud-off-outline" message={t('feedback.queue.offline')} />;
    }
    if (items.some(item => item.hasFailed)) {
      const action = {
        label: t('common.tryAgain'),
        onPress: () => dispatch(feedbackRetryRequested()),
      };
      return <Banner tone="warning" message={t('feedback.queue.failed')} action={action} />;
    }
    return null;
  }

  if (items.length === 0) {
    return renderNotice();
  }
  return (
    <Card title={t('feedback.queue.title')}>
      <FeedbackRows items={items} />
      {renderNotice()}
    </Card>
  );
}

export function SentFeedbackCard() {
  const {t} = useTranslation();
  const items = useAppSelector(selectSentFeedback);
  return items.length === 0 ? null : (
    <Card title={t('feedback.sentTitle')}>
      <FeedbackRows items={items} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, gap: spacing.xxs},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
