import type { Coordinates } from "@/model/geo";

export type Unsubscribe = () => void;

export type PermissionStatus = "undetermined" | "granted" | "denied";

export type LocationService = {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt when the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
  /** False when location is switched off for the whole device. */
  isEnabled(): Promise<boolean>;
  getLastKnownPosition(): Promise<Coordinates | null>;
  /** Has no timeout and may never settle. */
  getCurrentPosition(): Promise<Coordinates>;
};

export type NetworkService = {
  /** Calls `listener` with the current state and on each change. An unknown state is online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type TokenStorage = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type LinkService = {
  /** Rejects when no app handles `url`, such as `tel:` on a device with no dialer. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
};

type DialogAction<Id extends string> = { id: Id; label: string; isDestructive?: boolean };

export type DialogRequest<Id extends string> = {
  title: string;
  message?: string;
  cancelLabel: string;
  /** At most two, because an Android alert has three buttons. */
  actions: DialogAction<Id>[];
};

export type DialogService = {
  /** Resolves to the id of the chosen action, or to null when the dialog is cancelled. */
  showDialog<Id extends string>(request: DialogRequest<Id>): Promise<Id | null>;
};
