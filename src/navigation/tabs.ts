import type { ComponentType } from 'react';
import type { IconName } from '../components/controls/Icon';
import { CatalogScreen } from '../screens/Catalog/CatalogScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { ScanScreen } from '../screens/Scan/ScanScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SpoolListScreen } from '../screens/SpoolList/SpoolListScreen';
import type { TabParams } from './routes';

export interface Tab {
  name: keyof TabParams;
  component: ComponentType;
  icon: IconName;
  activeIcon: IconName;
  /** The screen and the tab bar are dark in either theme. */
  isAlwaysDark?: boolean;
}

export const TABS: Tab[] = [
  {
    name: 'Dashboard',
    component: DashboardScreen,
    icon: 'speedometer-outline',
    activeIcon: 'speedometer',
  },
  { name: 'Spools', component: SpoolListScreen, icon: 'disc-outline', activeIcon: 'disc' },
  { name: 'Catalog', component: CatalogScreen, icon: 'albums-outline', activeIcon: 'albums' },
  {
    name: 'Scan',
    component: ScanScreen,
    icon: 'scan-outline',
    activeIcon: 'scan',
    isAlwaysDark: true,
  },
  { name: 'Settings', component: SettingsScreen, icon: 'settings-outline', activeIcon: 'settings' },
];
