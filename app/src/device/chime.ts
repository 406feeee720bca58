import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import bell from './chime.wav';

let player: AudioPlayer | undefined;

export async function chime(): Promise<void> {
  Vibration.vibrate();
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  player ??= createAudioPlayer(bell);
  await player.seekTo(0);
  player.play();
}

export const useNeedsTapForSound = (): boolean => false;
