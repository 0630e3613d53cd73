import TextToSpeech from '@mhpdev/react-native-speech';
import type {Speech} from './speech';

/** On iOS, AppDelegate.swift sets the audio category that a locked phone needs. */
export const phoneSpeech: Speech = {
  async speakText(text) {
    // The cues are English whatever the phone's language is.
    await TextToSpeech.speak(text, {language: 'en-US', ducking: true});
  },
};
