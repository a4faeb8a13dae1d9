export interface PushMessage {
  id: string;
  title: string;
  body: string;
  link: string;
}

export interface PushRelay {
  /** Hands one message over for a batch of devices, and gives back the tokens that are dead. */
  send(platform: 'ios' | 'android', tokens: readonly string[], message: PushMessage): Promise<string[]>;
}
