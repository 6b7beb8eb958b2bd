import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { FONTS, SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../theme';

/** The floating pill. Content fades out behind it, so none shows beside or below it. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const pillStyle = { backgroundColor: colors.tabBar, boxShadow: `0 4px 12px ${colors.shadow}` };
  return (
    <LinearGradient
      colors={[colors.backgroundTransparent, colors.background]}
      locations={[0, 0.4]}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 12) }]}
    >
      <View role="tablist" style={[styles.pill, pillStyle]}>
        {state.routes.map((route, index) => {
          const { title, iconName } = descriptors[route.key].options;
          const isSelected = state.index === index;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? iconName : `${iconName}-outline`} size={23} color={color} />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                style={[styles.label, isSelected && styles.selectedLabel]}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  pill: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: 4,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  label: { fontSize: 11, lineHeight: 14 },
  selectedLabel: { fontFamily: FONTS.semiBold },
});
