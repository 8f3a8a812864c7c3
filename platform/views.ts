import type { ComponentType, ReactElement, ReactNode } from "react";
import type { EdgeInsets } from "react-native-safe-area-context";

import type { ThemeName } from "@/constants/theme";
import type { Coordinates } from "@/model/geo";
import type { Language } from "@/model/language";
import type { MapCamera, MapMarker, MapViewport } from "@/model/map";
import type { CalendarDate } from "@/model/visit";

export type MapLoadState = "loading" | "loaded" | "failed";

/** The map fills its parent and draws the markers that it is given; it clusters nothing itself. */
export type MapViewProps = {
  /** The map animates to each new `camera` object; the user may pan away in between. */
  camera: MapCamera;
  markers: MapMarker[];
  selectedMarkerId?: string;
  /** Joined in order by a line. */
  route?: Coordinates[];
  userPosition?: Coordinates | null;
  isInteractive: boolean;
  /** The edges that other views cover; the camera and the attribution stay clear of them. */
  contentInsets?: EdgeInsets;
  isOnline: boolean;
  language: Language;
  themeName: ThemeName;
  onMarkerPress?(marker: MapMarker): void;
  onMapPress?(): void;
  onMapLongPress?(position: Coordinates): void;
  /** Called for the first viewport and whenever the camera moves, whether or not tiles load. */
  onViewportChange?(viewport: MapViewport): void;
  onLoadStateChange?(state: MapLoadState): void;
};

export type TabName = "index" | "list" | "progress" | "visits" | "settings";

/** Inside a tab, `useSafeAreaInsets().bottom` is the height that the tab bar covers. */
export type TabsProps = { tabs: { name: TabName; label: string }[]; themeName: ThemeName };

export type MenuItem = {
  id: string;
  label: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
  onSelect(): void;
};

/** `children` only draws the trigger; the menu handles the press. */
export type MenuProps = { accessibilityLabel: string; items: MenuItem[]; children: ReactNode };

/** A compact control that shows `value` and opens the system's calendar. */
export type DatePickerProps = {
  accessibilityLabel: string;
  value: CalendarDate;
  /** `value` as text, for platforms whose calendar has no trigger of its own. */
  formattedValue: string;
  minDate: CalendarDate;
  language: Language;
  themeName: ThemeName;
  onChange(value: CalendarDate): void;
};

/** Fills its parent and shows one child at a time. */
export type PagerProps = {
  initialIndex: number;
  isScrollEnabled: boolean;
  onIndexChange(index: number): void;
  children: ReactElement[];
};

export type PlatformViews = {
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  Menu: ComponentType<MenuProps>;
  Pager: ComponentType<PagerProps>;
  Tabs: ComponentType<TabsProps>;
};
