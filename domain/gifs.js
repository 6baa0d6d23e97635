import { LANGUAGES } from './languages.js';
import { normalizeSearchText } from './names.js';

/** Each design is lettered once per language, and its tags cover every language. */
const DESIGNS = {
  'thanks': { en: 'Thank you!', es: '¡Gracias!', tags: 'thanks love heart amor corazón' },
  'congrats': {
    en: 'Congrats!',
    es: '¡Felicidades!',
    tags: 'congratulations party celebrate felicitaciones fiesta celebrar',
  },
  'on-my-way': { en: 'On my way', es: 'Voy en camino', tags: 'coming late run ya tarde corriendo' },
  'help': { en: 'Help, please!', es: '¡Ayuda, porfa!', tags: 'stuck sos auxilio por favor' },
  'hello': { en: 'Hi there!', es: '¡Hola!', tags: 'hello hey wave welcome saludos bienvenida' },
  'got-it': { en: 'Got it', es: 'Entendido', tags: 'okay yes done check sí vale listo' },
  'you-got-this': {
    en: 'You got this!',
    es: '¡Tú puedes!',
    tags: 'strong cheer support ánimo fuerza vamos',
  },
  'i-did-it': {
    en: 'I did it!',
    es: '¡Lo logré!',
    tags: 'yay passed accepted graduate cap aprobé graduación birrete',
  },
  'question': { en: 'Quick question', es: 'Una pregunta', tags: 'confused hmm ask duda' },
  'idea': { en: 'Now I get it!', es: '¡Ya entendí!', tags: 'idea aha light bulb eureka foco' },
  'studying': { en: 'Study time', es: 'A estudiar', tags: 'homework read book tarea leer libro' },
  'laugh': { en: 'Ha ha ha!', es: '¡Ja, ja, ja!', tags: 'hahaha lol funny laugh jajaja risa' },
  'good-luck': { en: 'Good luck!', es: '¡Mucha suerte!', tags: 'exam test clover examen éxito' },
  'sorry': { en: 'So sorry', es: 'Lo siento', tags: 'oops sad rain perdón disculpa triste' },
  'see-you': {
    en: 'See you in class',
    es: 'Nos vemos en clase',
    tags: 'later soon bye online laptop hasta luego pronto',
  },
  'you-are-welcome': {
    en: "You're welcome",
    es: 'De nada',
    tags: 'anytime no problem pleasure con gusto placer',
  },
  'good-morning': { en: 'Good morning', es: 'Buenos días', tags: 'sun coffee sol café' },
  'good-night': {
    en: 'Good night',
    es: 'Buenas noches',
    tags: 'sleep tired bye dormir sueño adiós',
  },
};

export const GIF_SIZE = { width: 300, height: 250 };

export const getGifUrl = (gifId) => `/gifs/${gifId}.gif`;
export const getGifStillUrl = (gifId) => `/gifs/${gifId}.png`;

/** URLs are relative to the server's address. `stillUrl` is one frame, for Reduce Motion. */
export const GIFS = Object.entries(DESIGNS).flatMap(([design, texts]) =>
  LANGUAGES.map((language) => {
    const id = `${design}-${language}`;
    return {
      id,
      design,
      language,
      title: texts[language],
      url: getGifUrl(id),
      stillUrl: getGifStillUrl(id),
    };
  })
);

export const findGif = (gifId) => GIFS.find((gif) => gif.id === gifId);

const splitWords = (text) =>
  normalizeSearchText(text)
    .split(/[\s¡!¿?,.]+/)
    .filter(Boolean);

/** Without search words, lists the GIFs in `language`. Matches come in every language, that one first. */
export function searchGifs(searchText, language) {
  const searchWords = splitWords(searchText);
  const preferredGifs = GIFS.filter((gif) => gif.language === language);
  if (searchWords.length === 0) return preferredGifs;

  const otherGifs = GIFS.filter((gif) => gif.language !== language);
  return [...preferredGifs, ...otherGifs].filter((gif) => {
    const tags = splitWords(Object.values(DESIGNS[gif.design]).join(' '));
    return searchWords.every((word) => tags.some((tag) => tag.startsWith(word)));
  });
}
