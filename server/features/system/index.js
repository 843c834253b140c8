import {registerSystemRoutes} from './routes.js';

export const systemFeature = {register: registerSystemRoutes};
