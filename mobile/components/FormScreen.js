import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useIsCompactWindow } from '../hooks/useIsCompactWindow';
import { openDialog } from '../stores/overlayStore';
import AppText from './AppText';
import BackHeader from './BackHeader';
import Card from './Card';
import DiscardDialog from './DiscardDialog';
import FormLayout from './FormLayout';
import IconIllustration from './illustrations/IconIllustration';

/** A pushed screen with one form. With `hasUnsavedInput`, going back asks first. */
export default function FormScreen({
  title,
  icon,
  introduction,
  hasUnsavedInput = false,
  link,
  action,
  children,
}) {
  const navigation = useNavigation();
  const hasIllustration = !useIsCompactWindow() && icon !== undefined;
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    openDialog(<DiscardDialog onDiscard={() => navigation.dispatch(data.action)} />),
  );
  return (
    <FormLayout header={<BackHeader title={title} />} actions={action}>
      {hasIllustration && (
        <View aria-hidden style={styles.illustration}>
          <IconIllustration icon={icon} />
        </View>
      )}
      <AppText
        color="onSurfaceVariant"
        align={hasIllustration ? 'center' : undefined}
        style={styles.introduction}
      >
        {introduction}
      </AppText>
      <Card style={styles.form}>
        {children}
        {link && <View style={styles.link}>{link}</View>}
      </Card>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  introduction: { marginHorizontal: 4, marginTop: 4 },
  form: { gap: 16, padding: 16 },
  link: { alignSelf: 'center', marginVertical: -12 },
});
