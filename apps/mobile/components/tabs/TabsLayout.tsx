import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs'
import ChartLine from 'lucide-react-native/icons/chart-line'
import History from 'lucide-react-native/icons/history'
import House from 'lucide-react-native/icons/house'
import { StyleSheet, View } from 'react-native'

import { Icon, Text, Touchable } from '@/components/ui'
import { colors, radii, spacing, tones } from '@/lib/theme'

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'history', title: 'History', icon: History },
  { name: 'skills', title: 'Skills', icon: ChartLine },
]
const MAX_LABEL_SCALE = 1.4

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {TABS.map(({ name, title, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name)
        const isSelected = route === state.routes[state.index]
        const color = isSelected ? colors.positive : colors.textSecondary
        const selectTab = () => {
          // Lists listen for this event to scroll to the top.
          navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true })
          navigation.navigate(name)
        }
        return (
          <Touchable
            key={name}
            role="tab"
            accessibilityLabel={title}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={selectTab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} size={21} color={color} />
            </View>
            <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {title}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

export function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6 },
  indicator: {
    paddingHorizontal: 18,
    paddingVertical: 3,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedIndicator: { borderColor: tones.positive.border, backgroundColor: tones.positive.fill },
})
