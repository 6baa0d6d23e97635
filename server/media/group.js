import { rankAudioSources } from './speakers.js';

const SPEAKERS_INTERVAL_MS = 250;

const hasSameItems = (first, second) =>
  first.length === second.length && first.every((item, index) => item === second[index]);

/**
 * The peers in the main room or in one breakout room. This is the only module that connects a
 * source to a slot, so it enforces mute, camera-off and isolation.
 */
export function createGroup({ onSpeakersChange }) {
  let peers = [];
  let audioSources = [];
  let ranking = [];
  let speakerIds = [];
  let notifiedPeers = new Set();
  let speakersCheckedAt = 0;

  function routeAudio() {
    for (const peer of peers) {
      peer.subscriber.setAudioSources(ranking.filter(({ userId }) => userId !== peer.userId));
    }
  }

  function routeVideo(videoSources, now) {
    const sourcesByUserId = new Map(videoSources.map((source) => [source.userId, source]));
    for (const peer of peers) {
      const sources = peer.getSubscribedUserIds().map((userId) => sourcesByUserId.get(userId));
      peer.subscriber.setVideoSources(sources.filter(Boolean));
    }
    for (const source of videoSources) source.sendDueFeedback(now);
  }

  function reportSpeakers(now) {
    const speakers = ranking.filter((source) => source.isSpeaking(now));
    const nextSpeakerIds = speakers.map(({ userId }) => userId).sort();
    if (!hasSameItems(speakerIds, nextSpeakerIds)) notifiedPeers.clear();
    const recipients = peers.filter((peer) => !notifiedPeers.has(peer));
    speakerIds = nextSpeakerIds;
    speakersCheckedAt = now;
    notifiedPeers = new Set(peers);
    if (recipients.length > 0) onSpeakersChange(recipients, speakerIds);
  }

  return {
    /** `participants` is a list of `{ peer, isMicOn, isCameraOn }`. */
    setParticipants(participants, now) {
      peers = participants.map(({ peer }) => peer);
      audioSources = participants
        .filter(({ isMicOn }) => isMicOn)
        .map(({ peer }) => peer.getAudioSource());
      const videoSources = participants
        .filter(({ isCameraOn }) => isCameraOn)
        .map(({ peer }) => peer.getVideoSource());
      ranking = rankAudioSources(audioSources, ranking, now);
      routeAudio();
      routeVideo(videoSources, now);
    },

    updateSpeakers(now) {
      const previousRanking = ranking;
      ranking = rankAudioSources(audioSources, ranking, now);
      if (!hasSameItems(ranking, previousRanking)) routeAudio();
      if (now - speakersCheckedAt >= SPEAKERS_INTERVAL_MS) reportSpeakers(now);
    },
  };
}
