import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import BackHeader from '../../components/BackHeader';
import OfflineBanner from '../../components/OfflineBanner';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import ScrollScreen from '../../components/ScrollScreen';
import Section from '../../components/Section';
import { useAccountQuery, useExportAccountMutation } from '../../hooks/account';
import { useSignOutMutation } from '../../hooks/auth';
import { reportFailure } from '../../services/feedback';
import { useIsOffline } from '../../stores/connectionStore';
import { openDialog, openSheet } from '../../stores/overlayStore';
import DeleteAccountDialog from './DeleteAccountDialog';
import NotificationSettingsSection from './NotificationSettingsSection';
import ProfileFormSheet from './ProfileFormSheet';

export default function ProfileScreen({ navigation }) {
  const isOffline = useIsOffline();
  const accountQuery = useAccountQuery();
  const exportAccount = useExportAccountMutation();
  const signOut = useSignOutMutation();
  const { user } = accountQuery.data;
  return (
    <ScrollScreen header={<BackHeader title="Profile" />}>
      <OfflineBanner query={accountQuery} />
      <View accessible style={styles.identity}>
        <View style={styles.avatar}>
          <Avatar name={user.displayName} size={88} fill="badge" color="onBrand" />
        </View>
        <AppText variant="heading" align="center">
          {user.displayName}
        </AppText>
        <AppText variant="secondary" align="center">
          Apartment {user.apartment}
        </AppText>
        <AppText variant="secondary" align="center">
          {user.email}
        </AppText>
      </View>
      <RowGroup>
        <Row
          icon="create-outline"
          title="Edit name and apartment"
          isDisabled={isOffline}
          onPress={() => openSheet(<ProfileFormSheet user={user} />)}
        />
      </RowGroup>
      <NotificationSettingsSection user={user} />
      <Section title="Your data">
        <RowGroup>
          <Row
            icon="lock-closed-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row
            isAction
            icon="download-outline"
            title="Download my data"
            isDisabled={isOffline}
            isLoading={exportAccount.isPending}
            onPress={() => exportAccount.mutateAsync().catch(reportFailure)}
          />
        </RowGroup>
      </Section>
      <Section title="Account">
        <RowGroup>
          <Row
            isAction
            icon="log-out-outline"
            title="Sign out"
            isLoading={signOut.isPending}
            onPress={signOut.mutate}
          />
          <Row
            isDestructive
            icon="trash-outline"
            title="Delete account"
            isDisabled={isOffline}
            onPress={() => openDialog(<DeleteAccountDialog />)}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 2 },
  avatar: { alignItems: 'center', marginBottom: 8 },
});
