import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useStyles, type Theme } from '@/theme';

import type { TabParamList } from './routeTypes';
import { RAISED_HEIGHT, TabBarItem } from './TabBarItem';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles(createStyles);

  function selectTab(route: (typeof state.routes)[number]): void {
    // A focused tab's list scrolls to the top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      collapsable={false}
      // iOS has no trait for `tablist`, and Android throws on `tabbar`.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[styles.container, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.surface} />
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // The container overlaps the screen by the raised button's height, because Android delivers no
    // touches to a child outside its parent's bounds.
    container: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      marginTop: -RAISED_HEIGHT,
      pointerEvents: 'box-none',
    },
    surface: {
      ...StyleSheet.absoluteFill,
      top: RAISED_HEIGHT,
      backgroundColor: colors.surface,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
  });
