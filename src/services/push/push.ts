import type {Unsubscribe} from '../../utils/emitter';

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(callback: (message: PushMessage) => void): Unsubscribe;
}
