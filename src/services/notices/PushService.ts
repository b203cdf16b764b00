export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** What a tap opens. */
  target: { screen: string; params?: object };
}

/** Where a push vendor would plug in. */
export interface PushService {
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string>;
  onMessage(listener: (notice: Notice) => void): () => void;
}

/** How a platform puts a notice in front of the customer. */
export interface NoticeDisplay {
  requestPermission(): Promise<boolean>;
  show(notice: Notice): Promise<void>;
  onOpen(listener: (target: Notice['target']) => void): () => void;
  clear(): Promise<void>;
}
