import { AUDIO_SLOT_COUNT } from '@larkway/domain/media';

// A new speaker must be this much louder to replace one who is still speaking.
const HYSTERESIS_DB = 10;

/**
 * Returns the audio sources to forward: those speaking, loudest first, then those who spoke last.
 * There is one more than a client has slots, because a client does not receive its own.
 */
export function rankAudioSources(sources, previousRanking, now) {
  const forwardedSources = previousRanking.slice(0, AUDIO_SLOT_COUNT);

  function getScore(source) {
    if (!source.isSpeaking(now)) return -1;
    return source.getLoudness() + (forwardedSources.includes(source) ? HYSTERESIS_DB : 0);
  }

  return sources
    .toSorted(
      (first, second) =>
        getScore(second) - getScore(first) || second.getLastVoiceTime() - first.getLastVoiceTime()
    )
    .slice(0, AUDIO_SLOT_COUNT + 1);
}
