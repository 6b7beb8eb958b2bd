import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { FONTS, SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../theme';

/** The floating pill. Its tint is readable without the blur, which only iOS draws here. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const { colors, dark } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        { bottom: Math.max(insets.bottom, 12), boxShadow: `0 4px 16px 2px ${colors.shadow}` },
      ]}
    >
      <BlurView tint={dark ? 'dark' : 'light'} style={[StyleSheet.absoluteFill, styles.pill]} />
      <View role="tablist" style={[styles.pill, styles.tabs, { backgroundColor: colors.tabBar }]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  pill: { overflow: 'hidden', borderRadius: TAB_BAR_HEIGHT / 2 },
  tabs: { flexDirection: 'row', height: TAB_BAR_HEIGHT, paddingHorizontal: 8 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 12,
  },
  label: { fontSize: 11, lineHeight: 14 },
  selectedLabel: { fontFamily: FONTS.semiBold },
});
