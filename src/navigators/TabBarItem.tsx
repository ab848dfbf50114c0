import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing, useStyles, type IconName, type Theme } from '@/theme';

import type { TabParamList } from './routeTypes';

const BAR_HEIGHT = 58;
/** How far the center button rises above the bar. */
export const RAISED_HEIGHT = 24;

const TAB_ICONS: Record<
  Exclude<keyof TabParamList, 'Collections'>,
  [idle: IconName, selected: IconName]
> = {
  Home: ['home-outline', 'home'],
  Map: ['map-outline', 'map'],
  Calendar: ['calendar-clear-outline', 'calendar-clear'],
  Profile: ['person-outline', 'person'],
};

interface TabBarItemProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ name, isSelected, onPress }: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'primary' : 'textSecondary';
  const label = t(`tabs.${name}`);

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      // The label does not scale, so with large text iOS magnifies it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.item, name === 'Collections' && styles.centerItem]}
    >
      {name === 'Collections' ? (
        <View style={styles.centerButton}>
          <Icon name="bookmark" size={22} color="onPrimary" />
        </View>
      ) : (
        <Icon name={TAB_ICONS[name][isSelected ? 1 : 0]} size={24} color={color} />
      )}
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'semiBold'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    item: {
      flex: 1,
      height: BAR_HEIGHT,
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.xxs,
      paddingBottom: 6,
    },
    centerItem: { flex: 1.3, height: BAR_HEIGHT + RAISED_HEIGHT, gap: 0 },
    centerButton: {
      width: 58,
      height: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: spacing.xs,
      borderColor: colors.surface,
      backgroundColor: colors.primary,
    },
    label: { fontSize: 11, letterSpacing: -0.1 },
  });
