import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Map from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconComponent } from '../../ui/icon';

export interface Destination {
  routeName: string;
  label: string;
  icon: IconComponent;
  /** On a phone, the destination is listed under More. */
  isSecondary?: boolean;
}

export const MANAGER_DESTINATIONS: Destination[] = [
  { routeName: 'dashboard', label: 'Dashboard', icon: Map },
  { routeName: 'trips', label: 'Trips', icon: Route },
  { routeName: 'drivers', label: 'Drivers', icon: Users },
  { routeName: 'vehicles', label: 'Vehicles', icon: Truck, isSecondary: true },
  { routeName: 'documents', label: 'Documents', icon: FileText, isSecondary: true },
  { routeName: 'reports', label: 'Reports', icon: ChartColumn, isSecondary: true },
  { routeName: 'alerts', label: 'Alerts', icon: Bell },
  { routeName: 'settings', label: 'Settings', icon: Settings, isSecondary: true },
];

export const DRIVER_DESTINATIONS: Destination[] = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'earnings', label: 'Earnings', icon: Wallet },
  { routeName: 'documents', label: 'Documents', icon: FileText },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];
