import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { openDialog } from '../stores/overlayStore';
import AppText from './AppText';
import BackHeader from './BackHeader';
import Card from './Card';
import DiscardDialog from './DiscardDialog';
import ScrollScreen from './ScrollScreen';

/** A pushed screen with one form. With `hasUnsavedInput`, going back asks first. */
export default function FormScreen({
  title,
  introduction,
  hasUnsavedInput = false,
  footer,
  children,
}) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    openDialog(<DiscardDialog onDiscard={() => navigation.dispatch(data.action)} />),
  );
  return (
    <ScrollScreen header={<BackHeader title={title} />}>
      <AppText color="onSurfaceVariant" style={styles.introduction}>
        {introduction}
      </AppText>
      <Card style={styles.form}>{children}</Card>
      {footer}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: 4, marginTop: 4 },
  form: { gap: 16, padding: 16 },
});
