import '../global.css';

import { registerRootComponent } from 'expo';

import { BrowserApp } from './browser/BrowserApp';
import { ROUTES } from './host/routes';
import { Workbench } from './panel/Workbench';

registerRootComponent(location.pathname === ROUTES.app ? BrowserApp : Workbench);
