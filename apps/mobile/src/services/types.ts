/** `undetermined` means that the system prompt can still be shown; `denied` needs Settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export type Unsubscribe = () => void;
