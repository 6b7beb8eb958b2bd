import { StyleSheet } from 'react-native';

import limits from '../../api/limits.json';
import AppText from '../../components/AppText';
import BackHeader from '../../components/BackHeader';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import ScrollScreen from '../../components/ScrollScreen';
import Section from '../../components/Section';

const SECTIONS = [
  {
    title: 'Your building sees',
    items: [
      {
        icon: 'person-outline',
        title: 'Your name and apartment',
        detail: 'And when you joined, and whether you are the admin.',
      },
      {
        icon: 'key-outline',
        title: 'Spaces that you share',
        detail: 'Their label, note and free times.',
      },
      {
        icon: 'hand-left-outline',
        title: 'Your open requests',
        detail: 'The times for which you are looking for a space.',
      },
      {
        icon: 'business-outline',
        title: 'The building itself',
        detail: 'Its name, street, time zone and invitation code.',
      },
    ],
  },
  {
    title: "Only the space's owner sees",
    items: [
      {
        icon: 'calendar-outline',
        title: 'Your reservations',
        detail: 'Other neighbours see that the time is taken, but not by whom.',
      },
    ],
  },
  {
    title: 'No neighbour sees',
    items: [
      {
        icon: 'mail-outline',
        title: 'Your e-mail address',
        detail: 'For signing in, reset codes, and when an owner needs a space back.',
      },
      {
        icon: 'lock-closed-outline',
        title: 'Your password',
        detail: 'Stored only as a one-way hash.',
      },
      {
        icon: 'repeat',
        title: 'Your weekly schedules',
        detail: 'Neighbours see only the next shared day.',
      },
      {
        icon: 'notifications-outline',
        title: 'Your notifications',
        detail: 'And which kinds you have turned on.',
      },
      {
        icon: 'phone-portrait-outline',
        title: 'Your sign-ins',
        detail: 'A random id for each phone, and whether it runs iOS or Android.',
      },
      {
        icon: 'shield-checkmark-outline',
        title: 'Recent attempts',
        detail:
          'Counts of sign-ups, sign-ins and codes tried, kept up to two hours. Your network address is never stored in readable form.',
      },
    ],
  },
  {
    title: 'Never collected',
    items: [
      {
        icon: 'eye-off-outline',
        title: 'Location, number plates, phone numbers or payments',
        detail: 'There are no analytics, no advertising and no data selling.',
      },
    ],
  },
  {
    title: 'How long it is kept',
    items: [
      {
        icon: 'trash-outline',
        title: `History is deleted after ${limits.HISTORY_DAYS} days`,
        detail: 'Deleting your account removes all of your data at once.',
      },
    ],
  },
];

export default function PrivacyScreen() {
  return (
    <ScrollScreen header={<BackHeader title="Privacy" />}>
      <AppText color="onSurfaceVariant" style={styles.introduction}>
        This is everything that Nextbay stores. People outside your building see none of it.
      </AppText>
      {SECTIONS.map(({ title, items }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {items.map((item) => (
              <Row isEmphasized key={item.title} {...item} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ introduction: { marginHorizontal: 4, marginTop: 4 } });
