import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { Preferences } from '../store/preferences';
import type { DeviceCalendar } from './calendar';
import type { CrashReporter } from './crashReporter';
import type { DatePickerProps } from './datePicker';
import type { LocationProvider } from './location';
import type { MapMarkerProps, MapViewProps } from './mapView';
import type { GoogleSignIn } from './googleSignIn';
import type { PhotoPicker } from './photoPicker';
import type { NotificationDisplay } from './notificationDisplay';
import type { PushGateway } from './pushGateway';
import type { SecureStorage } from './secureStorage';
import type { TicketBrowserProps } from './ticketBrowser';

/** Everything that needs a phone, a key or a vendor. The entry point supplies it. */
export interface AppPlatform {
  apiUrl: string;
  calendar: DeviceCalendar;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  location: LocationProvider;
  MapMarker: ComponentType<MapMarkerProps>;
  MapView: ComponentType<MapViewProps>;
  notificationDisplay: NotificationDisplay;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  googleSignIn: GoogleSignIn;
  photoPicker: PhotoPicker;
  /** Applies the appearance setting to native views, such as date dialogs and the share sheet. */
  setAppearance(appearance: Preferences['appearance']): void;
  /** Opens the system's share sheet. */
  shareLink(text: string, url: string): Promise<void>;
  TicketBrowser: ComponentType<TicketBrowserProps>;
  /** A text input that lifts the enclosing bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
