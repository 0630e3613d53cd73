import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Pill} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {selectIsDeleting} from '../../core/account/account.slice';
import {formatSignInTarget} from '../../domain/account/signInInput';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useCore';
import {colors, radii, scaleSize, spacing} from '../../theme';
import {DisplayNameSheet} from './DisplayNameSheet';

const AVATAR_SIZE = scaleSize(92);

/** The first code point of the first two words. */
function getInitials(displayName: string) {
  const words = displayName.split(' ').slice(0, 2);
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}

interface AvatarCardProps {
  initials?: string;
  title: string;
  subtitle: string;
  children: ReactNode;
}

function AvatarCard({initials, title, subtitle, children}: AvatarCardProps) {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatarRim}>
        <View style={styles.avatar}>
          {initials ? (
            <Text variant="title" color="onDark" allowFontScaling={false}>
              {initials}
            </Text>
          ) : (
            <Icon name="run" size={scaleSize(36)} color="onDark" />
          )}
        </View>
      </View>
      <View>
        <Text role="heading" variant="title" align="center" numberOfLines={2}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {subtitle}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function AccountCard() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {status, target, isDeletionAborted} = useAppSelector(state => state.account);
  const isDeleting = useAppSelector(selectIsDeleting);
  const displayName = useAppSelector(state => state.profile.displayName);
  const [isEditingName, setIsEditingName] = useState(false);
  const openSignIn = () => navigation.navigate('SignIn');

  if (target === null) {
    return (
      <AvatarCard title={t('account.card.guestTitle')} subtitle={t('account.card.guestMessage')}>
        <Button label={t('account.signIn.title')} onPress={openSignIn} />
      </AvatarCard>
    );
  }

  return (
    <AvatarCard
      initials={getInitials(displayName)}
      title={displayName || t('account.card.defaultName')}
      subtitle={formatSignInTarget(target)}>
      {status === 'signedIn' && (
        <View style={styles.statusRow}>
          <Pill tone="success" icon="check-circle" label={t('account.card.signedIn')} />
          <Button
            variant="text"
            icon="pencil-outline"
            label={displayName ? t('account.name.edit') : t('account.name.add')}
            onPress={() => setIsEditingName(true)}
          />
        </View>
      )}
      {status === 'revoked' && (
        <>
          <Banner
            tone="warning"
            title={t(isDeletionAborted ? 'account.deletion.aborted' : 'account.card.revokedTitle')}
            message={t(
              isDeletionAborted ? 'account.card.abortedMessage' : 'account.card.revokedMessage',
            )}
          />
          <Button label={t('account.card.signInAgain')} onPress={openSignIn} />
        </>
      )}
      {isDeleting && (
        <Banner
          tone="warning"
          title={t('account.card.deletingTitle')}
          message={t('account.card.deletingMessage')}
        />
      )}
      <DisplayNameSheet
        isVisible={isEditingName}
        displayName={displayName}
        onClose={() => setIsEditingName(false)}
      />
    </AvatarCard>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: AVATAR_SIZE / 2, paddingTop: 0},
  avatarRim: {
    alignSelf: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    marginTop: -AVATAR_SIZE / 2,
    marginBottom: -spacing.sm,
    padding: scaleSize(6),
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  avatar: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: scaleSize(5),
    borderColor: colors.accent,
    borderRadius: radii.pill,
    backgroundColor: colors.header,
  },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginVertical: -spacing.xs,
  },
});
