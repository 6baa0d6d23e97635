import { listDevices } from './listDevices.js';

/** Plays remote audio through audio elements, on the selected output. */
export function createAudioOutput() {
  const elements = new Set();
  let selectedId = '';

  // An output that has been unplugged is refused, and the element keeps its current one.
  const applyOutput = (element) => element.setSinkId(selectedId).catch(() => {});

  function playElement(element) {
    if (!elements.has(element)) return;
    // The autoplay policy can refuse sound until the next click.
    element.play().catch(() => {
      document.addEventListener('click', () => playElement(element), { once: true, capture: true });
    });
  }

  return {
    playAudio(stream) {
      const element = Object.assign(new Audio(), { srcObject: stream });
      elements.add(element);
      if (selectedId) applyOutput(element);
      playElement(element);
      return () => {
        elements.delete(element);
        element.srcObject = null;
      };
    },

    startAudioRouting(onChange) {
      const reportOutputs = async () =>
        onChange({ outputs: await listDevices('audiooutput'), selectedId });
      navigator.mediaDevices.addEventListener('devicechange', reportOutputs);
      reportOutputs();
      return {
        async selectOutput(id) {
          selectedId = id;
          await Promise.all([...elements].map(applyOutput));
          await reportOutputs();
        },
        stop: () => navigator.mediaDevices.removeEventListener('devicechange', reportOutputs),
      };
    },
  };
}
