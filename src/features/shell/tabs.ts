import type { IconName } from '@ui/Icon';

export interface Tab {
  /** The file's name in app/(tabs). */
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS: readonly Tab[] = [
  {
    routeName: 'index',
    label: 'Trips',
    icon: 'bag-personal-outline',
    selectedIcon: 'bag-personal',
  },
  {
    routeName: 'record',
    label: 'Record',
    icon: 'record-circle-outline',
    selectedIcon: 'record-circle',
  },
  { routeName: 'routes', label: 'Routes', icon: 'map-outline', selectedIcon: 'map' },
  {
    routeName: 'pals',
    label: 'Pals',
    icon: 'account-multiple-outline',
    selectedIcon: 'account-multiple',
  },
];
