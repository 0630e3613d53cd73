export interface Speech {
  /** Queues `text` behind any current utterance and ducks other audio while it is spoken. */
  speakText(text: string): Promise<void>;
}
