import '../../../App/web/loadFonts';
import '../../../App/web/configureZod';

import { renderWebsite } from '../../../App/web/renderWebsite';
import { createBrowserServices } from '../../../App/web/services';
import DevApp from '../DevApp';

renderWebsite(<DevApp realServices={createBrowserServices()} />);
