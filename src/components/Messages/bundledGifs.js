import gotItEn from '../../../assets/gifs/got-it-en.gif';
import gotItEnStill from '../../../assets/gifs/stills/got-it-en.png';
import gotItEs from '../../../assets/gifs/got-it-es.gif';
import gotItEsStill from '../../../assets/gifs/stills/got-it-es.png';
import helpEn from '../../../assets/gifs/help-en.gif';
import helpEnStill from '../../../assets/gifs/stills/help-en.png';
import helpEs from '../../../assets/gifs/help-es.gif';
import helpEsStill from '../../../assets/gifs/stills/help-es.png';
import onMyWayEn from '../../../assets/gifs/on-my-way-en.gif';
import onMyWayEnStill from '../../../assets/gifs/stills/on-my-way-en.png';
import onMyWayEs from '../../../assets/gifs/on-my-way-es.gif';
import onMyWayEsStill from '../../../assets/gifs/stills/on-my-way-es.png';
import thanksEn from '../../../assets/gifs/thanks-en.gif';
import thanksEnStill from '../../../assets/gifs/stills/thanks-en.png';
import thanksEs from '../../../assets/gifs/thanks-es.gif';
import thanksEsStill from '../../../assets/gifs/stills/thanks-es.png';

/** The image sources of the GIFs that ship inside the app, by GIF id. */
export const BUNDLED_GIFS = {
  'got-it-en': { animation: gotItEn, still: gotItEnStill },
  'got-it-es': { animation: gotItEs, still: gotItEsStill },
  'help-en': { animation: helpEn, still: helpEnStill },
  'help-es': { animation: helpEs, still: helpEsStill },
  'on-my-way-en': { animation: onMyWayEn, still: onMyWayEnStill },
  'on-my-way-es': { animation: onMyWayEs, still: onMyWayEsStill },
  'thanks-en': { animation: thanksEn, still: thanksEnStill },
  'thanks-es': { animation: thanksEs, still: thanksEsStill },
};
