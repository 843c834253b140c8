import {registerAccountRoutes} from './routes.js';

export const accountsFeature = {register: registerAccountRoutes};
