export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushRegistration {
  pushToken: string;
  platform: 'ios' | 'android';
}

/** Receives the payload as it arrived; the caller validates it. */
export type PushHandler = (payload: unknown) => void;

/** Every `on…` method returns the function that removes its handler. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Requests permission if necessary. Resolves to null when the user refuses it. */
  register(): Promise<PushRegistration | null>;
  /** Stops delivery to this device and removes the notifications that it shows. */
  unregister(): Promise<void>;
  openSystemSettings(): Promise<void>;
  onTokenChange(handler: (registration: PushRegistration) => void): () => void;
  /** Reports each push that arrives while the app is in the foreground. */
  onReceive(handler: PushHandler): () => void;
  /** Reports each tapped notification once, including the one that launched the app. */
  onOpen(handler: PushHandler): () => void;
}
