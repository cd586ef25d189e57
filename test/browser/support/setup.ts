import { closeBrowser } from './chromium';

afterAll(closeBrowser);
