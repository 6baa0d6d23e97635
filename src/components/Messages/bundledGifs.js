import gotItEn from '../../../assets/gifs/got-it-en.gif';
import gotItEs from '../../../assets/gifs/got-it-es.gif';
import helpEn from '../../../assets/gifs/help-en.gif';
import helpEs from '../../../assets/gifs/help-es.gif';
import onMyWayEn from '../../../assets/gifs/on-my-way-en.gif';
import onMyWayEs from '../../../assets/gifs/on-my-way-es.gif';
import thanksEn from '../../../assets/gifs/thanks-en.gif';
import thanksEs from '../../../assets/gifs/thanks-es.gif';

/** The image sources of the GIFs that ship inside the app, by GIF id. */
export const BUNDLED_GIFS = {
  'got-it-en': gotItEn,
  'got-it-es': gotItEs,
  'help-en': helpEn,
  'help-es': helpEs,
  'on-my-way-en': onMyWayEn,
  'on-my-way-es': onMyWayEs,
  'thanks-en': thanksEn,
  'thanks-es': thanksEs,
};
