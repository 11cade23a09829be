import { Tabs } from 'expo-router/js-tabs';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui';
import { useColors } from '@/providers/ThemeProvider';
import { typography } from '@/theme';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', titleKey: 'common.tabs.projects', icon: Folder },
  { name: 'devices', titleKey: 'common.tabs.devices', icon: Mic },
  { name: 'templates', titleKey: 'common.tabs.templates', icon: FileText },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: { ...typography.captionStrong, fontFamily: 'System' },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? 'accent' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
